package httpapi

import (
	"context"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/model"
)

// cachedDropListCount bounds the campaigns whose drop list an instance keeps in memory.
const cachedDropListCount = 32

func (h *handlers) ListDrops(c fiber.Ctx, id api.ID) error {
	view, err := h.Drops.FindPlayerView(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	list, err := h.getDropList(c.Context(), getUser(c), view)
	if err != nil {
		return err
	}

	// The tag is weak, because it also stands for the compressed body.
	completedIndexes := list.findIndexes(view.CompletedDropIDs)
	tag := list.computeTag(completedIndexes)
	c.Set(fiber.HeaderETag, "W/"+tag)
	if strings.Contains(c.Get(fiber.HeaderIfNoneMatch), tag) {
		return c.SendStatus(fiber.StatusNotModified)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	list.write(c.Response(), completedIndexes)
	return nil
}

// getDropList reads and encodes a shared list once for each version, because a whole stadium asks
// for it whenever a drop changes. The version is read on every request, so the list is never stale.
func (h *handlers) getDropList(ctx context.Context, caller model.User, view drop.PlayerView) (*encodedDropList, error) {
	parent := view.Campaign
	if parent.IsDemo {
		return h.loadDropList(ctx, caller, view)
	}
	if cached, isCached := h.dropLists.Get(parent.ID); isCached && cached.dropsVersion >= parent.DropsVersion {
		return cached, nil
	}
	loaded, err, _ := h.dropListLoads.Do(fmt.Sprint(parent.ID, " ", parent.DropsVersion), func() (any, error) {
		list, err := h.loadDropList(ctx, caller, view)
		if err == nil {
			h.dropLists.Add(parent.ID, list)
		}
		return list, err
	})
	return loaded.(*encodedDropList), err
}

func (h *handlers) loadDropList(ctx context.Context, caller model.User, view drop.PlayerView) (*encodedDropList, error) {
	drops, err := h.Drops.ListForPlayer(ctx, caller, view)
	if err != nil {
		return nil, err
	}
	return encodeDropList(mapItems(drops, h.toDrop), view.Campaign.DropsVersion)
}
