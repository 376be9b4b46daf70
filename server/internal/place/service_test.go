package place_test

import (
	"archive/zip"
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/database/databasetest"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/place"
	"perambo.app/server/internal/place/geonames"
)

var stadium = geonames.Record{
	ID: 1, Name: "Estádio do Tejo", AlternateNames: []string{"Tagus Arena"}, Point: geo.Point{Lat: 38.75, Lng: -9.18},
	FeatureClass: "S", FeatureCode: "STDM", CountryCode: "PT", RegionCode: "14", TimeZone: "Europe/Lisbon",
}

func newService(t testing.TB) *place.Service {
	t.Helper()
	return place.NewService(databasetest.New(t, clock.System{}))
}

func importDump(t *testing.T, service *place.Service, fileName string, content []byte) error {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	_, err := service.ImportFile(t.Context(), path)
	return err
}

func search(t testing.TB, service *place.Service, query string) []place.Place {
	t.Helper()
	places, err := service.Search(t.Context(), query)
	require.NoError(t, err)
	return places
}

// The subtests share one database, because loading the extract is the slow part.
func TestBundledPlaces(t *testing.T) {
	t.Parallel()
	service := newService(t)
	require.NoError(t, service.LoadBundled(t.Context()))

	t.Run("rank the expected city first", func(t *testing.T) {
		cases := map[string]string{
			"Lisboa": "Lisbon PT", "Lisbon": "Lisbon PT", "lisb": "Lisbon PT", "sao paulo": "São Paulo BR",
			"São Paulo": "São Paulo BR", "SAO": "São Paulo BR", "porto": "Porto PT", "rio": "Rio de Janeiro BR",
			"Nova Iorque, Estados Unidos": "New York City US", "Munique": "Munich DE", "new york": "New York City US",
			"Lisbon, Maine": "Lisbon US", "São Paulo, SP": "São Paulo BR",
		}
		for query, expected := range cases {
			places := search(t, service, query)
			require.NotEmpty(t, places, query)
			assert.Equal(t, expected, places[0].Name+" "+places[0].CountryCode, query)
		}
	})
	t.Run("give at most ten results", func(t *testing.T) {
		assert.Len(t, search(t, service, "sa"), 10)
	})
	t.Run("treat SQL wildcards as punctuation", func(t *testing.T) {
		assert.Empty(t, search(t, service, "%_%"))
	})
	t.Run("give a pasted position its time zone", func(t *testing.T) {
		assert.Equal(t, "America/Sao_Paulo", search(t, service, "-22,9121; -43,2302")[0].TimeZone)
	})
	t.Run("name the locality of a point", func(t *testing.T) {
		cases := map[geo.Point]string{
			{Lat: 38.7139, Lng: -9.1394}:   "Lisbon",
			{Lat: -22.9121, Lng: -43.2302}: "Rio de Janeiro",
			{Lat: 38.6970, Lng: -9.4215}:   "Cascais",
			{Lat: 30, Lng: -40}:            "",
		}
		for point, expected := range cases {
			actual, err := service.FindNearestName(t.Context(), point)
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		}
	})
}

func TestSearchRejectsAShortLink(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewUser(model.RoleOrganizer)

	client.Get("/places?q=https://maps.app.goo.gl/AbCdEf123").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeShortLinkUnsupported)
}

func TestSearchReturnsAPastedPositionFarFromAnyPlace(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewUser(model.RoleOrganizer)

	actual := apitest.Decode[api.PlaceList](client.Get("/places?q=30.5,-40.25"), http.StatusOK).Items

	assert.Equal(t, []api.Place{{Name: "30.50000, -40.25000", Lat: 30.5, Lng: -40.25}}, actual)
}

func TestPointAlmostOnTheMeridianOfALocalityIsNamed(t *testing.T) {
	t.Parallel()
	service := newService(t)
	town := geonames.Record{ID: 1, Name: "Meridian", Point: geo.Point{Lat: 51.5}, FeatureClass: "P", FeatureCode: "PPL", CountryCode: "GB"}
	require.NoError(t, importDump(t, service, "GB.txt", []byte(town.FormatLine())))

	actual, err := service.FindNearestName(t.Context(), geo.Point{Lat: 51.5, Lng: 1e-200})

	require.NoError(t, err)
	assert.Equal(t, town.Name, actual)
}

func TestImportFileReadsAZippedDump(t *testing.T) {
	t.Parallel()
	service := newService(t)
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for _, entry := range [][2]string{{"readme.txt", "About this dump"}, {"PT.txt", stadium.FormatLine()}} {
		file, err := writer.Create(entry[0])
		require.NoError(t, err)
		_, err = file.Write([]byte(entry[1]))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())

	require.NoError(t, importDump(t, service, "PT.zip", archive.Bytes()))

	expected := place.Place{Name: "Estádio do Tejo", Region: "Lisbon", CountryCode: "PT", TimeZone: "Europe/Lisbon", Point: stadium.Point}
	assert.Equal(t, []place.Place{expected}, search(t, service, "tagus"))
}

func TestImportFileReplacesAPlaceWithTheSameID(t *testing.T) {
	t.Parallel()
	service := newService(t)
	renamed := stadium
	renamed.Name = "Arena Nova"

	require.NoError(t, importDump(t, service, "old.txt", []byte(stadium.FormatLine())))
	require.NoError(t, importDump(t, service, "new.txt", []byte(renamed.FormatLine())))

	assert.Empty(t, search(t, service, "estadio"))
	assert.Len(t, search(t, service, "arena nova"), 1)
}

func TestImportFileNamesAMalformedLineAndSavesNothing(t *testing.T) {
	t.Parallel()
	service := newService(t)

	err := importDump(t, service, "PT.txt", []byte(stadium.FormatLine()+"name,lat,lng\n"))

	require.ErrorContains(t, err, "line 2")
	assert.Empty(t, search(t, service, "estadio"))
}

func TestLoadBundledSkipsADatabaseThatHasPlaces(t *testing.T) {
	t.Parallel()
	service := newService(t)
	require.NoError(t, importDump(t, service, "PT.txt", []byte(stadium.FormatLine())))

	require.NoError(t, service.LoadBundled(t.Context()))

	assert.Empty(t, search(t, service, "lisbon"))
}

func BenchmarkSearch(b *testing.B) {
	service := newService(b)
	require.NoError(b, service.LoadBundled(b.Context()))
	for _, query := range []string{"sa", "lisboa", "38.7139, -9.1394"} {
		b.Run(query, func(b *testing.B) {
			for b.Loop() {
				search(b, service, query)
			}
		})
	}
}
