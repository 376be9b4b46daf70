package httpapi

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/valyala/fasthttp"

	"perambo.app/server/api"
)

// encodedDropList holds the JSON of each drop in both of its states, from which the api.DropList of
// any player is put together.
type encodedDropList struct {
	dropsVersion int
	items        []encodedDrop
	indexByID    map[uuid.UUID]int
	checksum     []byte
}

type encodedDrop struct {
	open, completed []byte
}

func encodeDropList(drops []api.Drop, dropsVersion int) (*encodedDropList, error) {
	list := &encodedDropList{dropsVersion: dropsVersion, indexByID: make(map[uuid.UUID]int, len(drops))}
	checksum := sha256.New()
	for index, item := range drops {
		open, err := json.Marshal(item)
		if err != nil {
			return nil, err
		}
		item.Completed = true
		completed, err := json.Marshal(item)
		if err != nil {
			return nil, err
		}
		list.items = append(list.items, encodedDrop{open: open, completed: completed})
		list.indexByID[item.ID] = index
		checksum.Write(open)
	}
	list.checksum = checksum.Sum(nil)
	return list, nil
}

// findIndexes returns the sorted indexes of those dropIDs that are in the list.
func (l *encodedDropList) findIndexes(dropIDs []uuid.UUID) []int {
	var indexes []int
	for _, dropID := range dropIDs {
		if index, isListed := l.indexByID[dropID]; isListed {
			indexes = append(indexes, index)
		}
	}
	slices.Sort(indexes)
	return indexes
}

// computeTag returns a quoted entity tag, which changes whenever the output of write does.
func (l *encodedDropList) computeTag(completedIndexes []int) string {
	return fmt.Sprintf(`"%.16x"`, sha256.Sum256(fmt.Append(nil, l.checksum, completedIndexes)))
}

// write appends the list to the body of response.
func (l *encodedDropList) write(response *fasthttp.Response, completedIndexes []int) {
	response.AppendBodyString(`{"items":[`)
	for index, item := range l.items {
		if index > 0 {
			response.AppendBodyString(",")
		}
		if _, isCompleted := slices.BinarySearch(completedIndexes, index); isCompleted {
			response.AppendBody(item.completed)
		} else {
			response.AppendBody(item.open)
		}
	}
	response.AppendBodyString("]}")
}
