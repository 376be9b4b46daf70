package httpapi

import (
	"io"

	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/dropimport"
	"perambo.app/server/internal/dropimport/dropfile"
)

func (h *handlers) PreviewDropImport(c fiber.Ctx, id api.ID) error {
	content, err := h.readImportFile(c, id)
	if err != nil {
		return err
	}
	rows, err := h.DropImports.Preview(c.Context(), getUser(c), id, content)
	if err != nil {
		return err
	}
	return c.JSON(api.ImportPreview{Rows: mapItems(rows, toImportRow)})
}

func (h *handlers) ImportDrops(c fiber.Ctx, id api.ID, params api.ImportDropsParams) error {
	content, err := h.readImportFile(c, id)
	if err != nil {
		return err
	}
	result, err := h.DropImports.Import(c.Context(), getUser(c), id, params.IdempotencyKey, content)
	if err != nil {
		return convertDuplicate(err, toImportResult)
	}
	return c.Status(fiber.StatusCreated).JSON(toImportResult(result))
}

func (h *handlers) ExportDrops(c fiber.Ctx, id api.ID) error {
	content, err := h.DropImports.Export(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return sendAttachment(c, "drops.csv", content)
}

// readImportFile checks access first, so that only the campaign's managers can make the server hold a file.
func (h *handlers) readImportFile(c fiber.Ctx, campaignID api.ID) ([]byte, error) {
	if _, err := h.Campaigns.GetManaged(c.Context(), getUser(c), campaignID); err != nil {
		return nil, err
	}
	var content []byte
	_, err := readForm(c, dropfile.MaxByteCount, func(file io.Reader) (err error) {
		content, err = io.ReadAll(file)
		return err
	})
	return content, err
}

func toImportResult(result dropimport.Result) api.ImportResult {
	return api.ImportResult(result)
}

func toImportRow(row dropfile.Row) api.ImportRow {
	converted := api.ImportRow{
		RowNumber: row.Number,
		Title:     row.Title,
		Kind:      api.DropKind(row.Kind),
		Coins:     row.Coins,
		RadiusM:   row.RadiusM,
		Errors:    mapItems(row.Errors, toFieldError),
	}
	if row.Point != nil {
		converted.Lat, converted.Lng = &row.Point.Lat, &row.Point.Lng
	}
	return converted
}
