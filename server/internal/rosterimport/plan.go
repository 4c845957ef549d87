package rosterimport

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
	"splitline/server/internal/privacy"
)

// Plan is what importing a File does to the club. The preview and the import build the same Plan.
type Plan struct {
	viewer    access.Viewer
	directory directory
	file      File
	rows      []*row

	newMembers         []model.User
	updatedMembers     []model.User
	newLinks           []model.GuardianLink
	newMembersByEmail  map[string]*model.User
	invitableMemberIDs []uuid.UUID
	now                time.Time
}

// NewPlan compares file, as changed by choices, with the club's members. viewer must be staff.
func NewPlan(tx *gorm.DB, viewer access.Viewer, file File, choices api.RosterChoices, erasedChildren privacy.ErasedChildren, now time.Time) (*Plan, error) {
	members, err := loadDirectory(tx)
	if err != nil {
		return nil, err
	}
	p := &Plan{
		viewer: viewer, directory: members, file: file, rows: parseRows(file, choices), now: now,
		newMembersByEmail: map[string]*model.User{}, invitableMemberIDs: []uuid.UUID{},
	}
	includedRows := slices.DeleteFunc(slices.Clone(p.rows), func(r *row) bool { return r.Status == api.RosterRowStatusSkipped })
	flagDuplicateEmails(includedRows)
	members.matchMembers(includedRows)
	members.flagAthleteGuardians(includedRows)
	flagRepeatedPeople(includedRows)
	p.assignGuardianNames(includedRows, choices.Corrections)
	for _, r := range includedRows {
		p.checkEligibility(r, erasedChildren)
		p.planMember(r)
	}
	// Guardians come last, because a later row may create the member that an earlier row links.
	for _, r := range includedRows {
		p.planGuardians(r)
	}
	return p, nil
}

func parseRows(file File, choices api.RosterChoices) []*row {
	correctionsByRowNumber := map[int]api.RosterCorrection{}
	for _, correction := range choices.Corrections {
		correctionsByRowNumber[correction.RowNumber] = correction
	}
	return model.ConvertRows(file.rows, func(source fileRow) *row {
		return parseRow(source, correctionsByRowNumber[source.number], choices.HasParentEmails)
	})
}

// checkEligibility holds every rule that refuses the person in a row, as opposed to its text.
func (p *Plan) checkEligibility(r *row, erasedChildren privacy.ErasedChildren) {
	isStaffRow := r.Role != nil && (*r.Role == api.RoleAdmin || *r.Role == api.RoleCoach)
	if isStaffRow && r.member == nil && !p.viewer.IsAdmin() {
		r.addError(api.RosterRowErrorRoleNotAllowed)
	}
	// A match by name is not enough: it could give a namesake the deleted child's email or guardian.
	isMatchedByEmail := r.member != nil && r.Email != nil && p.directory.membersByEmail[*r.Email] != nil
	if r.isAthlete() && !isMatchedByEmail && erasedChildren.Contains(r.Cells.Name, r.Email) {
		r.addError(api.RosterRowErrorDeletedChild)
	}
}

func (p *Plan) planMember(r *row) {
	switch {
	case len(r.Errors) > 0:
		r.Status = api.RosterRowStatusInvalid
	case r.member == nil:
		r.Status = api.RosterRowStatusNew
		r.member = p.addMember(model.User{Role: *r.Role, Name: *r.Name, Email: r.Email, Locale: p.getLocale(r), TrainingGroup: r.Group})
	default:
		r.Status, r.MatchedName, r.Notices = api.RosterRowStatusUnchanged, &r.member.Name, nil
		if r.member.ArchivedAt != nil {
			r.addNotice(api.RosterRowNoticeArchivedMember)
		} else if p.viewer.IsAdmin() {
			p.fillEmptyFields(r)
		}
	}
}

// fillEmptyFields never overwrites a value, so that an old file cannot undo a later edit.
func (p *Plan) fillEmptyFields(r *row) {
	member := *r.member
	if member.Email == nil && r.Email != nil && p.directory.membersByEmail[*r.Email] == nil {
		member.Email = r.Email
		r.addUpdate(api.RosterRowNoticeAddsEmail)
		p.invitableMemberIDs = append(p.invitableMemberIDs, member.ID)
	}
	if member.TrainingGroup == nil && r.Group != nil {
		member.TrainingGroup = r.Group
		r.addUpdate(api.RosterRowNoticeAddsGroup)
	}
	if r.Status == api.RosterRowStatusUpdated {
		p.updatedMembers = append(p.updatedMembers, member)
	}
}

func (r *row) addUpdate(notice api.RosterRowNotice) {
	r.Status = api.RosterRowStatusUpdated
	r.addNotice(notice)
}

func (p *Plan) planGuardians(r *row) {
	if r.Status == api.RosterRowStatusInvalid || r.member.ArchivedAt != nil {
		return
	}
	isNewAthlete := r.Status == api.RosterRowStatusNew
	for _, guardian := range r.guardians {
		storedGuardian := p.directory.membersByEmail[guardian.Email]
		if p.directory.isGuardianOf(guardian.Email, r.member) {
			continue
		}
		isArchived := storedGuardian != nil && storedGuardian.ArchivedAt != nil
		linksMatchedMember := storedGuardian != nil || !isNewAthlete
		if isArchived || (linksMatchedMember && !p.viewer.IsAdmin()) {
			r.addNotice(api.RosterRowNoticeLinkNeedsAdmin)
			continue
		}
		adult := cmp.Or(storedGuardian, p.newMembersByEmail[guardian.Email])
		if adult == nil {
			adult = p.addMember(model.User{Role: api.RoleGuardian, Name: guardian.Name, Email: &guardian.Email, Locale: p.getLocale(r)})
		}
		p.newLinks = append(p.newLinks, model.GuardianLink{ID: uuid.New(), GuardianID: adult.ID, AthleteID: r.member.ID})
		if !isNewAthlete {
			r.addUpdate(api.RosterRowNoticeAddsGuardian)
		}
	}
}

func (p *Plan) addMember(member model.User) *model.User {
	member.ID, member.CreatedAt = uuid.New(), p.now
	p.newMembers = append(p.newMembers, member)
	if member.Email != nil {
		p.newMembersByEmail[*member.Email] = &member
		p.invitableMemberIDs = append(p.invitableMemberIDs, member.ID)
	}
	return &member
}

func (p *Plan) getLocale(r *row) api.Locale {
	return *cmp.Or(r.locale, &p.viewer.Locale)
}

// ToPreview returns the API representation of p.
func (p *Plan) ToPreview() api.RosterPreview {
	rows := model.ConvertRows(p.rows, func(r *row) api.RosterRow {
		previewRow := r.RosterRow
		if len(r.guardians) > 0 {
			previewRow.Guardian = &r.guardians[0]
		}
		if len(r.guardians) > 1 {
			previewRow.SecondGuardian = &r.guardians[1]
		}
		return previewRow
	})
	return api.RosterPreview{Rows: rows, Columns: p.file.columns, NewMemberCount: len(p.newMembers), UnreadSheetNames: p.file.unreadSheetNames}
}

// Apply stores p. tx is the write transaction in which p was built.
func (p *Plan) Apply(tx *gorm.DB) (api.RosterImportResult, error) {
	if err := database.UpsertRows(tx, slices.Concat(p.newMembers, p.updatedMembers)); err != nil {
		return api.RosterImportResult{}, err
	}
	result := api.RosterImportResult{AddedCount: len(p.newMembers), InvitableMemberIds: p.invitableMemberIDs}
	for _, r := range p.rows {
		if r.Status == api.RosterRowStatusUpdated {
			result.UpdatedCount++
		}
	}
	return result, database.UpsertRows(tx, p.newLinks)
}
