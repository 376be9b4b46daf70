package dropfile

import (
	"archive/zip"
	"bytes"
	"cmp"
	"encoding/xml"
	"errors"
	"io"
	"path"
	"slices"
	"strings"

	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

type waypoint struct {
	Lat         string `xml:"lat,attr"`
	Lng         string `xml:"lon,attr"`
	Name        string `xml:"name"`
	Description string `xml:"desc"`
}

type placemark struct {
	Name             string   `xml:"name"`
	Coordinates      []string `xml:"Point>coordinates"`
	MultiCoordinates []string `xml:"MultiGeometry>Point>coordinates"`
	Data             []struct {
		Name  string `xml:"name,attr"`
		Value string `xml:"value"`
	} `xml:"ExtendedData>Data"`
	SchemaData []struct {
		Name  string `xml:"name,attr"`
		Value string `xml:",chardata"`
	} `xml:"ExtendedData>SchemaData>SimpleData"`
}

// parseXML reads the waypoints of a GPX file or the placemarks of a KML file.
func parseXML(content []byte) ([]Row, error) {
	decoder := newXMLDecoder(content)
	var rows []Row
	isRoot := true
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, newMalformedError("XML", err)
		}
		element, isElement := token.(xml.StartElement)
		if !isElement {
			continue
		}
		if isRoot && !slices.Contains([]string{"gpx", "kml", "Document"}, element.Name.Local) {
			return nil, errFormatUnsupported
		}
		isRoot = false

		var item interface{ toFeature() feature }
		switch element.Name.Local {
		case "wpt":
			item = &waypoint{}
		case "Placemark":
			item = &placemark{}
		default:
			continue
		}
		if err := decoder.DecodeElement(item, &element); err != nil {
			return nil, newMalformedError("XML", err)
		}
		if rows, err = appendFeature(rows, item.toFeature()); err != nil {
			return nil, err
		}
	}
}

// newXMLDecoder follows a byte order mark and the encoding that the document declares.
func newXMLDecoder(content []byte) *xml.Decoder {
	decoder := xml.NewDecoder(transform.NewReader(bytes.NewReader(content), unicode.BOMOverride(transform.Nop)))
	decoder.Entity = xml.HTMLEntity
	decoder.CharsetReader = func(label string, input io.Reader) (io.Reader, error) {
		// A declaration of UTF-16 is readable only because BOMOverride has already converted the text.
		if strings.HasPrefix(strings.ToLower(label), "utf-16") {
			return input, nil
		}
		return charset.NewReaderLabel(label, input)
	}
	return decoder
}

func (w *waypoint) toFeature() feature {
	return feature{
		values:    map[field]string{fieldTitle: cmp.Or(strings.TrimSpace(w.Name), w.Description)},
		positions: [][]string{{w.Lng, w.Lat}},
	}
}

func (p *placemark) toFeature() feature {
	properties := map[string]string{}
	for _, data := range p.Data {
		properties[data.Name] = data.Value
	}
	for _, data := range p.SchemaData {
		properties[data.Name] = data.Value
	}
	result := feature{values: selectProperties(properties)}
	result.values[fieldTitle] = cmp.Or(strings.TrimSpace(p.Name), result.values[fieldTitle])
	for _, coordinates := range slices.Concat(p.Coordinates, p.MultiCoordinates) {
		result.positions = append(result.positions, strings.Split(coordinates, ","))
	}
	return result
}

// parseKMZ reads the first KML document of a ZIP archive, as Google Earth does.
func parseKMZ(content []byte) ([]Row, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newMalformedError("KMZ", err)
	}
	// The reader fails on an entry that is longer than its declared size, so the sizes can be trusted.
	var unpackedByteCount uint64
	for _, entry := range archive.File {
		if unpackedByteCount += min(entry.UncompressedSize64, MaxByteCount+1); unpackedByteCount > MaxByteCount {
			return nil, errTooLarge
		}
	}
	index := slices.IndexFunc(archive.File, func(entry *zip.File) bool {
		return strings.EqualFold(path.Ext(entry.Name), ".kml") && !strings.HasPrefix(entry.Name, "__MACOSX/")
	})
	if index < 0 {
		return nil, errFormatUnsupported
	}
	entry, err := archive.File[index].Open()
	if err != nil {
		return nil, newMalformedError("KMZ", err)
	}
	defer entry.Close()
	document, err := io.ReadAll(entry)
	if err != nil {
		return nil, newMalformedError("KMZ", err)
	}
	return parseXML(document)
}
