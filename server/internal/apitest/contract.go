package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"perambo.app/server/api"
)

// loadOperationMatcher returns a function that finds the operation of a request, or nil if the
// request is outside the contract, as web pages are.
var loadOperationMatcher = sync.OnceValues(func() (func(*http.Request) *openapi3.Operation, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	mux, operations := http.NewServeMux(), map[string]*openapi3.Operation{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			mux.Handle(method+" "+path, http.NotFoundHandler())
			operations[method+" "+path] = operation
		}
	}
	return func(request *http.Request) *openapi3.Operation {
		_, pattern := mux.Handler(request)
		return operations[pattern]
	}, nil
})

// checkContract sets the OperationID of response, and returns an error if that operation does not
// declare its status, type and body.
func checkContract(request *http.Request, response *Response) error {
	findOperation, err := loadOperationMatcher()
	if err != nil {
		return err
	}
	operation := findOperation(request)
	if operation == nil || request.Method == http.MethodHead {
		return nil
	}
	response.OperationID = operation.OperationID
	declared := operation.Responses.Status(response.Status)
	if declared == nil && response.Status >= http.StatusBadRequest {
		declared = operation.Responses.Default()
	}
	if declared == nil {
		return fmt.Errorf("%s does not declare status %d", operation.OperationID, response.Status)
	}
	if len(declared.Value.Content) == 0 && len(response.Body) == 0 {
		return nil
	}

	contentType := response.Header.Get("Content-Type")
	content := declared.Value.Content.Get(contentType)
	if content == nil {
		return fmt.Errorf("%s does not declare a body of type %q", operation.OperationID, contentType)
	}
	if !strings.Contains(contentType, "json") || response.Header.Get("Content-Encoding") != "" {
		return nil
	}
	var body any
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return err
	}
	return content.Schema.Value.VisitJSON(body)
}
