package rosterimport

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"splitline/server/api"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

const (
	maxNameLength = 200
	// misencodedCharacters occur in no name. They replace accented letters in a file that was saved in
	// an MS-DOS code page, or converted to UTF-8 twice.
	misencodedCharacters = "‚‡¡¢£¤¥©±³\uFFFD"
)

// row is a fileRow on its way through NewPlan.
type row struct {
	api.RosterRow
	locale *api.Locale
	// guardians have valid and distinct emails. Their names are empty if the row gives none.
	guardians []api.RosterGuardian
	// member is the existing member that the row names, if any.
	member *model.User
}

func (r *row) addError(code api.RosterRowError) {
	if !slices.Contains(r.Errors, code) {
		r.Errors = append(r.Errors, code)
	}
}

func (r *row) addNotice(code api.RosterRowNotice) {
	if !slices.Contains(r.Notices, code) {
		r.Notices = append(r.Notices, code)
	}
}

func (r *row) isAthlete() bool { return r.Role != nil && *r.Role == api.RoleAthlete }

// parseRow applies correction to source and reports the errors that the row has by itself.
func parseRow(source fileRow, correction api.RosterCorrection, hasParentEmails bool) *row {
	r := &row{RosterRow: api.RosterRow{RowNumber: source.number, Cells: correctCells(source.cells, correction), Errors: []api.RosterRowError{}}}
	if correction.IsSkipped {
		r.Status = api.RosterRowStatusSkipped
	}
	if source.hasExtraCells && r.Cells == source.cells {
		r.addError(api.RosterRowErrorExtraCells)
	}
	r.Role = findBySpelling(roleSpellings, r.Cells.Role)
	r.parseName()
	r.parseEmail()
	r.checkRole()
	if r.locale = findBySpelling(localeSpellings, source.language); r.locale == nil && source.language != "" {
		r.addNotice(api.RosterRowNoticeUnknownLanguage)
	}
	if !r.isAthlete() {
		return r
	}
	if r.Group = findBySpelling(groupSpellings, source.group); r.Group == nil && source.group != "" {
		r.addNotice(api.RosterRowNoticeUnknownGroup)
	}
	if correction.IsParentEmail != nil {
		hasParentEmails = *correction.IsParentEmail
	}
	if hasParentEmails && r.Email != nil {
		r.addGuardian(correctCell("", correction.ParentName), *r.Email)
		r.Email, r.IsParentEmail = nil, true
	}
	r.parseGuardianCells()
	return r
}

func correctCells(cells api.RosterCells, correction api.RosterCorrection) api.RosterCells {
	return api.RosterCells{
		Name:          correctCell(cells.Name, correction.Name),
		Email:         correctCell(cells.Email, correction.Email),
		Role:          correctCell(cells.Role, correction.Role),
		GuardianName:  correctCell(cells.GuardianName, correction.GuardianName),
		GuardianEmail: correctCell(cells.GuardianEmail, correction.GuardianEmail),
	}
}

func correctCell[Text ~string](cell string, correctedText *Text) string {
	if correctedText == nil {
		return cell
	}
	return textutil.NormalizeLine(string(*correctedText))
}

func (r *row) parseName() {
	// A failed formula leaves a value such as #N/A or #REF!.
	isFormulaError := strings.HasPrefix(r.Cells.Name, "#") && !strings.Contains(r.Cells.Name, " ")
	switch {
	case isFormulaError || !strings.ContainsFunc(r.Cells.Name, unicode.IsLetter):
		r.addError(api.RosterRowErrorMissingName)
	case utf8.RuneCountInString(r.Cells.Name) > maxNameLength:
		r.addError(api.RosterRowErrorNameTooLong)
	case r.Cells.Email == "" && isHeading(r.Cells.Name):
		r.addError(api.RosterRowErrorNameIsHeading)
	case strings.ContainsAny(r.Cells.Name+r.Cells.GuardianName, misencodedCharacters):
		r.addError(api.RosterRowErrorMisencodedName)
	default:
		r.Name = &r.Cells.Name
	}
}

func (r *row) parseEmail() {
	email := textutil.NormalizeEmail(r.Cells.Email)
	switch {
	case textutil.IsValidEmail(email):
		r.Email = &email
	case email != "":
		r.addError(api.RosterRowErrorInvalidEmail)
	case !r.isAthlete():
		r.addError(api.RosterRowErrorMissingEmail)
	}
}

func (r *row) checkRole() {
	switch {
	case r.Cells.Role == "":
		r.addError(api.RosterRowErrorMissingRole)
	case slices.Contains(ambiguousRoleSpellings, textutil.FoldKey(r.Cells.Role)):
		r.addError(api.RosterRowErrorAmbiguousRole)
	case r.Role == nil:
		r.addError(api.RosterRowErrorUnknownRole)
	}
}

func (r *row) parseGuardianCells() {
	email := textutil.NormalizeEmail(r.Cells.GuardianEmail)
	switch {
	case textutil.IsValidEmail(email):
		r.addGuardian(r.Cells.GuardianName, email)
	case email != "":
		r.addError(api.RosterRowErrorInvalidGuardianEmail)
	case r.IsParentEmail:
		r.addGuardian(r.Cells.GuardianName, r.guardians[0].Email)
	case r.Cells.GuardianName != "":
		r.addNotice(api.RosterRowNoticeGuardianWithoutEmail)
	}
}

// addGuardian only supplies a missing name if the row has a guardian with email already.
func (r *row) addGuardian(name, email string) {
	if utf8.RuneCountInString(name) > maxNameLength {
		r.addError(api.RosterRowErrorNameTooLong)
		name = ""
	}
	switch {
	case len(r.guardians) == 0 || r.guardians[0].Email != email:
		r.guardians = append(r.guardians, api.RosterGuardian{Name: name, Email: email})
	case r.guardians[0].Name == "":
		r.guardians[0].Name = name
	}
}
