package dropimport_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/dropimport/dropfile"
)

const (
	header   = "title,lat,lng,kind,coins,radius\n"
	validRow = "Rossio,38.7139,-9.1394\n"
)

func postPreview(campaign *apitest.Campaign, content string) *apitest.Response {
	return campaign.Organizer.Upload(campaign.GetOrganizerPath("/drops/import-preview"), nil, "drops.csv", []byte(content))
}

func previewRows(campaign *apitest.Campaign, content string) []api.ImportRow {
	return apitest.Decode[api.ImportPreview](postPreview(campaign, content), http.StatusOK).Rows
}

func postImport(campaign *apitest.Campaign, content string) *apitest.Response {
	return campaign.Organizer.WithHeader("Idempotency-Key", "key").Upload(campaign.GetOrganizerPath("/drops/import"), nil, "drops.csv", []byte(content))
}

func listDrops(campaign *apitest.Campaign) []api.Drop {
	return apitest.Decode[api.DropList](campaign.Organizer.Get(campaign.GetOrganizerPath("/drops")), http.StatusOK).Items
}

func exportDrops(campaign *apitest.Campaign) string {
	return string(campaign.Organizer.Get(campaign.GetOrganizerPath("/drops/export")).RequireStatus(http.StatusOK).Body)
}

func TestPreviewAppliesDefaultsAndSavesNothing(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()

	actual := previewRows(draft, header+validRow)

	expected := api.ImportRow{
		RowNumber: 2, Title: "Rossio", Lat: new(38.7139), Lng: new(-9.1394),
		Kind: api.DropKindCollectible, Coins: 10, RadiusM: 40, Errors: []api.FieldError{},
	}
	assert.Equal(t, []api.ImportRow{expected}, actual)
	assert.Empty(t, listDrops(draft))
}

func TestPreviewGivesEachBrokenRuleOneError(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()
	cases := map[string]api.FieldError{
		"Porto,41.15,-8.61":          {Field: "lat", Code: api.FieldErrorCodeOutsideArea},
		"Rossio,-9.1394,38.7139":     {Field: "lat", Code: api.FieldErrorCodeCoordinatesSwapped},
		"Tokyo,139.69,35.68":         {Field: "lat", Code: api.FieldErrorCodeCoordinatesSwapped},
		"Rossio,387.139,-9.1394":     {Field: "lat", Code: api.FieldErrorCodeInvalid},
		"Rossio,,":                   {Field: "lat", Code: api.FieldErrorCodeNoPoint},
		",38.7139,-9.1394":           {Field: "title", Code: api.FieldErrorCodeRequired},
		"Rossio,38.7139,-9.1394,,0":  {Field: "coins", Code: api.FieldErrorCodeTooSmall},
		"Rossio,38.7139,-9.1394,,,5": {Field: "radiusM", Code: api.FieldErrorCodeTooSmall},
	}
	for line, expected := range cases {
		assert.Equal(t, []api.FieldError{expected}, previewRows(draft, header+line)[0].Errors, line)
	}
}

func TestPreviewKeepsTheCoordinatesOfARowOutsideTheArea(t *testing.T) {
	t.Parallel()
	row := previewRows(apitest.NewServer(t).NewDraft(), header+"Porto,41.15,-8.61")[0]

	assert.Equal(t, []*float64{new(41.15), new(-8.61)}, []*float64{row.Lat, row.Lng})
}

func TestPreviewRejectsAFileOver5MiB(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()

	postPreview(draft, strings.Repeat("x", dropfile.MaxByteCount+1)).RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestImportSavesOnlyValidRows(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()

	actual := apitest.Decode[api.ImportResult](postImport(draft, header+strings.Repeat(validRow, 200)+"Porto,41.15,-8.61"), http.StatusCreated)

	assert.Equal(t, api.ImportResult{ImportedCount: 200, SkippedCount: 1}, actual)
	assert.Len(t, listDrops(draft), 200)
}

func TestImportSavesOnceForSimultaneousRetries(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()

	statuses := apitest.SendSimultaneously(8, func(int) *apitest.Response { return postImport(draft, header+validRow) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, statuses)
	assert.Len(t, listDrops(draft), 1)
}

func TestImportAnswersARetryWithTheOriginalCounts(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()
	expected := apitest.Decode[api.ImportResult](postImport(draft, header+validRow+"No point"), http.StatusCreated)

	actual := apitest.DecodeDuplicate[api.ImportResult](postImport(draft, header+validRow+"No point"), api.ErrorCodeAlreadyImported)

	assert.Equal(t, expected, actual)
}

func TestImportWithoutValidRowsLeavesItsKeyUnused(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()

	postImport(draft, header+"No point").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeImportHasNoValidRows)
	postImport(draft, header+validRow).RequireStatus(http.StatusCreated)
}

func TestImportPausesAQuiz(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()

	postImport(draft, header+"Trivia,38.7139,-9.1394,quiz").RequireStatus(http.StatusCreated)

	drops := listDrops(draft)
	require.Len(t, drops, 1)
	assert.False(t, drops[0].Active)
}

func TestExportImportsIntoAnotherCampaignUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source, destination := server.NewDraft(), server.NewDraft()
	source.AddDrop(apitest.Object{"title": `=Café; "Zé", 2º`, "kind": "showcase", "coins": 1000, "radiusM": 15, "lat": 38.713912345678})
	source.AddDrop(apitest.Object{"kind": "moment", "coins": 50})
	expected := exportDrops(source)

	postImport(destination, expected).RequireStatus(http.StatusCreated)

	assert.Equal(t, expected, exportDrops(destination))
	assert.Equal(t, listDrops(source)[0].Title, listDrops(destination)[0].Title)
}
