package playerflag

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

const (
	// maxSpeedMPerS is 120 km/h, so that driving between drops raises no flag.
	maxSpeedMPerS = 120 / 3.6
	// timingTolerance allows for a completion being sent a little after its position was taken.
	timingTolerance = 10 * time.Second
)

// A queued completion has an old completed_at but a new coin entry, so entries select the players.
// The demo is exempt, because its drops can be moved and it admits mock locations.
const (
	selectActiveMemberships = `
		SELECT DISTINCT membership_id FROM coin_entries
		JOIN memberships ON memberships.id = membership_id JOIN campaigns ON campaigns.id = campaign_id
		WHERE coin_entries.created_at >= ? AND reason = 'drop' AND NOT is_demo`

	selectVisits = `
		SELECT memberships.id AS membership_id, completed_at, completions.lat, completions.lng, accuracy_m
		FROM memberships
		JOIN completions USING (user_id)
		JOIN drops ON drops.id = drop_id AND drops.campaign_id = memberships.campaign_id
		WHERE memberships.id IN ?
		ORDER BY memberships.id, completed_at DESC`
)

// visit is where and when a player completed a drop.
type visit struct {
	MembershipID uuid.UUID
	CompletedAt  time.Time
	geo.Point    `gorm:"embedded"`
	AccuracyM    float64
}

// scanTravel examines the whole route of each player who earned coins at a drop after since.
func scanTravel(db *gorm.DB, since time.Time) error {
	var membershipIDs []uuid.UUID
	if err := db.Raw(selectActiveMemberships, since).Scan(&membershipIDs).Error; err != nil {
		return err
	}
	for batch := range slices.Chunk(membershipIDs, batchSize) {
		var visits []visit
		if err := db.Raw(selectVisits, batch).Scan(&visits).Error; err != nil {
			return err
		}
		if err := raiseFlags(db, findImpossibleTravel(visits)); err != nil {
			return err
		}
	}
	return nil
}

// findImpossibleTravel returns the latest impossible leg of each player. visits are grouped by
// membership, newest first.
func findImpossibleTravel(visits []visit) []model.PlayerFlag {
	var flags []model.PlayerFlag
	for index := 1; index < len(visits); index++ {
		from, to := visits[index], visits[index-1]
		isFlagged := len(flags) > 0 && flags[len(flags)-1].MembershipID == to.MembershipID
		if isFlagged || from.MembershipID != to.MembershipID {
			continue
		}
		distanceM, duration := geo.ComputeDistanceM(from.Point, to.Point), to.CompletedAt.Sub(from.CompletedAt)
		if distanceM-from.AccuracyM-to.AccuracyM > maxSpeedMPerS*(duration+timingTolerance).Seconds() {
			flags = append(flags, model.PlayerFlag{
				MembershipID: to.MembershipID,
				Kind:         model.FlagImpossibleTravel,
				DistanceM:    &distanceM,
				DurationS:    new(duration.Seconds()),
				CreatedAt:    to.CompletedAt,
			})
		}
	}
	return flags
}
