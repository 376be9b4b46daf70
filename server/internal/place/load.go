package place

import (
	"archive/zip"
	"bytes"
	"compress/gzip"
	"context"
	_ "embed"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"

	"gorm.io/gorm"

	"perambo.app/server/internal/database"
	"perambo.app/server/internal/place/geonames"
)

const (
	loadLockName  = "places"
	loadBatchSize = 20_000
)

var (
	//go:embed data/places.tsv.gz
	bundledPlaces []byte
	//go:embed data/regions.tsv.gz
	bundledRegions []byte
)

// LoadBundled loads the bundled extract unless the database already has places.
func (s *Service) LoadBundled(ctx context.Context) error {
	return s.runLocked(ctx, func(tx *gorm.DB) error {
		var hasPlaces bool
		if err := tx.Raw("SELECT EXISTS (SELECT FROM places)").Scan(&hasPlaces).Error; err != nil || hasPlaces {
			return err
		}
		dump, err := gzip.NewReader(bytes.NewReader(bundledPlaces))
		if err != nil {
			return err
		}
		_, err = loadDump(tx, dump)
		return err
	})
}

// ImportFile adds the places of a GeoNames dump, a .txt file or the .zip that holds it, and replaces
// those already present. It returns their number. After an error, nothing has changed.
func (s *Service) ImportFile(ctx context.Context, path string) (placeCount int, err error) {
	err = s.runLocked(ctx, func(tx *gorm.DB) error {
		if strings.EqualFold(filepath.Ext(path), ".zip") {
			placeCount, err = loadArchive(tx, path)
			return err
		}
		dump, err := os.Open(path)
		if err != nil {
			return err
		}
		defer dump.Close()
		placeCount, err = loadDump(tx, dump)
		return err
	})
	return placeCount, err
}

func (s *Service) runLocked(ctx context.Context, load func(tx *gorm.DB) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.Lock(tx, loadLockName); err != nil {
			return err
		}
		return load(tx)
	})
	if err != nil {
		return fmt.Errorf("load places: %w", err)
	}
	return nil
}

func loadArchive(tx *gorm.DB, path string) (int, error) {
	archive, err := zip.OpenReader(path)
	if err != nil {
		return 0, err
	}
	defer archive.Close()
	for _, entry := range archive.File {
		if filepath.Ext(entry.Name) != ".txt" || entry.Name == "readme.txt" {
			continue
		}
		dump, err := entry.Open()
		if err != nil {
			return 0, err
		}
		defer dump.Close()
		return loadDump(tx, dump)
	}
	return 0, fmt.Errorf("%s holds no .txt dump", path)
}

func loadDump(tx *gorm.DB, dump io.Reader) (int, error) {
	regionNames, err := readRegionNames()
	if err != nil {
		return 0, err
	}
	var pending batch
	placeCount := 0
	for record, err := range geonames.Read(dump) {
		if err != nil {
			return 0, err
		}
		// Countries and regions (class A) have no useful single position, and would outrank their capitals.
		if record.FeatureClass == "A" {
			continue
		}
		pending.add(record, regionNames[record.CountryCode+"."+record.RegionCode])
		if placeCount++; placeCount%loadBatchSize == 0 {
			if err := pending.flush(tx); err != nil {
				return 0, err
			}
		}
	}
	if err := pending.flush(tx); err != nil {
		return 0, err
	}
	return placeCount, tx.Exec("ANALYZE places, place_names").Error
}

func readRegionNames() (map[string]string, error) {
	reader, err := gzip.NewReader(bytes.NewReader(bundledRegions))
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(reader)
	names := map[string]string{}
	for line := range strings.Lines(string(content)) {
		code, name, _ := strings.Cut(strings.TrimSpace(line), "\t")
		names[code] = name
	}
	return names, err
}
