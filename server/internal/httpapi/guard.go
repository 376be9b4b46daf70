package httpapi

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/session"
)

type callerKey struct{}

type routeKey struct{ method, pattern string }

// operation is what the contract demands of the requests to one route.
type operation struct {
	acceptsSession  bool
	requiresSession bool
	parameters      openapi3.Parameters
	// bodySchema is nil unless the body is JSON.
	bodySchema     *openapi3.Schema
	isBodyRequired bool
	isUpload       bool
}

// contractGuard authenticates and validates each request as the contract says, before its handler runs.
type contractGuard struct {
	operations map[routeKey]operation
	sessions   *session.Service
}

func newContractGuard(document *openapi3.T, sessions *session.Service) contractGuard {
	toFiberPattern := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]operation{}
	for path, item := range document.Paths.Map() {
		for method, source := range item.Operations() {
			operations[routeKey{method, toFiberPattern.Replace(path)}] = readOperation(document, item, source)
		}
	}
	return contractGuard{operations: operations, sessions: sessions}
}

func readOperation(document *openapi3.T, item *openapi3.PathItem, source *openapi3.Operation) operation {
	security := document.Security
	if source.Security != nil {
		security = *source.Security
	}
	isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	result := operation{
		acceptsSession:  len(security) > 0,
		requiresSession: len(security) > 0 && !slices.ContainsFunc(security, isAnonymous),
		parameters:      slices.Concat(item.Parameters, source.Parameters),
	}
	if source.RequestBody != nil {
		body := source.RequestBody.Value
		result.isBodyRequired = body.Required
		result.isUpload = body.Content[fiber.MIMEMultipartForm] != nil
		if content := body.Content[fiber.MIMEApplicationJSON]; content != nil {
			result.bodySchema = content.Schema.Value
		}
	}
	return result
}

func (g contractGuard) enforce(c fiber.Ctx, next fiber.Handler) error {
	key := routeKey{c.Route().Method, c.Route().Path}
	if key.method == fiber.MethodHead {
		key.method = fiber.MethodGet
	}
	operation, ok := g.operations[key]
	if !ok {
		return fmt.Errorf("openapi.yaml has no operation %s %s", key.method, key.pattern)
	}

	if err := g.authenticate(c, operation); err != nil {
		return err
	}
	if err := validateParameters(c, operation.parameters); err != nil {
		return err
	}
	if operation.bodySchema != nil {
		if err := validateBody(c, operation.bodySchema, operation.isBodyRequired); err != nil {
			return err
		}
	}
	if operation.isUpload {
		return extendDeadlinesForUpload(c, next)
	}
	return next(c)
}

func (g contractGuard) authenticate(c fiber.Ctx, operation operation) error {
	header := c.Get(fiber.HeaderAuthorization)
	if !operation.acceptsSession || (header == "" && !operation.requiresSession) {
		return nil
	}
	scheme, token, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apperror.Unauthenticated("unauthenticated", "the Authorization header must hold a bearer token")
	}
	caller, err := g.sessions.Authenticate(c.Context(), token)
	if err != nil {
		return err
	}
	c.Locals(callerKey{}, &caller)
	return nil
}

// getCaller panics on a route whose contract does not require a session, rather than act as nobody.
func getCaller(c fiber.Ctx) session.Caller {
	return *c.Locals(callerKey{}).(*session.Caller)
}

// getUser returns the signed-in user of a route that requires a session.
func getUser(c fiber.Ctx) model.User {
	return getCaller(c).User
}

// getOptionalUser returns the signed-in user, or nil for an anonymous request.
func getOptionalUser(c fiber.Ctx) *model.User {
	if caller, ok := c.Locals(callerKey{}).(*session.Caller); ok {
		return &caller.User
	}
	return nil
}
