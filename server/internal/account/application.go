package account

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pagination"
	"perambo.app/server/internal/realtime"
)

// Application is an organizer application with its applicant.
type Application struct {
	model.OrganizerApplication
	ApplicantName  string
	ApplicantEmail string
}

// statusesBeforeDecision lists the statuses from which an admin can reach each decision.
var statusesBeforeDecision = map[model.ApplicationStatus][]model.ApplicationStatus{
	model.ApplicationApproved: {model.ApplicationPending, model.ApplicationRejected, model.ApplicationRevoked},
	model.ApplicationRejected: {model.ApplicationPending},
	model.ApplicationRevoked:  {model.ApplicationApproved},
}

var applicationOrder = pagination.Order[Application]{
	TimeColumn: "organizer_applications.created_at",
	IDColumn:   "organizer_applications.id",
	GetKey:     func(item Application) (time.Time, uuid.UUID) { return item.CreatedAt, item.ID },
}

// ApplyAsOrganizer submits the application of a player, replacing an earlier one.
// Organizers and admins get already_organizer.
func (s *Service) ApplyAsOrganizer(
	ctx context.Context, user model.User, organizationName string, organizerType model.OrganizerType,
) (Profile, error) {
	errAlreadyOrganizer := apperror.Duplicate("already_organizer", "user %s can already organize campaigns", user.ID)
	if user.Role != model.RolePlayer {
		return Profile{}, errAlreadyOrganizer
	}
	organizationName, err := trimRequiredText("organizationName", organizationName)
	if err != nil {
		return Profile{}, err
	}
	application := model.OrganizerApplication{
		ID:               uuid.New(),
		UserID:           user.ID,
		OrganizationName: organizationName,
		OrganizerType:    organizerType,
		Status:           model.ApplicationPending,
	}
	// The ID is replaced too, so that an admin cannot approve a name that changed after they read it.
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "organization_name", "organizer_type", "status", "created_at", "decided_at"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("organizer_applications.status <> ?", model.ApplicationApproved)}},
	}).Create(&application)
	if result.Error != nil {
		return Profile{}, fmt.Errorf("save organizer application: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Profile{}, errAlreadyOrganizer
	}
	return Profile{User: user, Application: &application}, nil
}

// ListApplications returns one page of applications, optionally of one status. It is for admins.
func (s *Service) ListApplications(
	ctx context.Context, admin model.User, status *model.ApplicationStatus, cursor *string,
) (pagination.Page[Application], error) {
	if err := requireAdmin(admin); err != nil {
		return pagination.Page[Application]{}, err
	}
	query := selectApplications(s.db.WithContext(ctx))
	if status != nil {
		query = query.Where("status = ?", *status)
	}
	return pagination.FindPage(query, applicationOrder, cursor)
}

// DecideApplication approves, rejects or revokes an application and sets the applicant's role to
// match. It is for admins. Repeating a decision changes nothing.
func (s *Service) DecideApplication(
	ctx context.Context, admin model.User, applicationID uuid.UUID, decision model.ApplicationStatus,
) (Application, error) {
	if err := requireAdmin(admin); err != nil {
		return Application{}, err
	}
	var application Application
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if application, err = lockApplication(tx, applicationID); err != nil || application.Status == decision {
			return err
		}
		if !slices.Contains(statusesBeforeDecision[decision], application.Status) {
			return apperror.Invalid("invalid_application_status", "a %s application cannot become %s", application.Status, decision)
		}
		application.Status, application.DecidedAt = decision, new(s.clock.Now())
		return saveDecision(tx, application.OrganizerApplication)
	})
	if err != nil {
		return Application{}, err
	}
	s.publisher.PublishToUser(application.UserID, realtime.Event{Type: realtime.EventUser})
	return application, nil
}

func requireAdmin(user model.User) error {
	if user.Role != model.RoleAdmin {
		return apperror.Forbidden("forbidden", "role %s cannot manage organizer applications", user.Role)
	}
	return nil
}

func selectApplications(db *gorm.DB) *gorm.DB {
	return db.Table("organizer_applications").
		Select("organizer_applications.*, users.display_name AS applicant_name, users.email AS applicant_email").
		Joins("JOIN users ON users.id = organizer_applications.user_id")
}

// lockApplication locks the applicant before the application, in the same order as account deletion.
func lockApplication(tx *gorm.DB, id uuid.UUID) (Application, error) {
	query := selectApplications(tx).
		Clauses(clause.Locking{Strength: ledger.RowLock.Strength, Options: "OF users, organizer_applications"}).
		Where("organizer_applications.id = ?", id)
	return database.Take[Application](query, apperror.NotFound("not_found", "no organizer application has id %s", id))
}

func saveDecision(tx *gorm.DB, application model.OrganizerApplication) error {
	if err := tx.Select("status", "decided_at").Updates(&application).Error; err != nil {
		return fmt.Errorf("update organizer application: %w", err)
	}
	role := model.RolePlayer
	if application.Status == model.ApplicationApproved {
		role = model.RoleOrganizer
	}
	// An applicant who has since been made an admin keeps that role.
	return tx.Model(&model.User{}).Where("id = ? AND role <> ?", application.UserID, model.RoleAdmin).Update("role", role).Error
}
