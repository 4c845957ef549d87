package rosterimport

import (
	"slices"

	"splitline/server/api"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

func flagDuplicateEmails(rows []*row) {
	firstRowByEmail := map[string]*row{}
	for _, r := range rows {
		if r.Email == nil {
			continue
		}
		firstRow, isDuplicate := firstRowByEmail[*r.Email]
		if !isDuplicate {
			firstRowByEmail[*r.Email] = r
			continue
		}
		r.flagDuplicate(api.RosterRowErrorDuplicateEmail, firstRow)
		firstRow.flagDuplicate(api.RosterRowErrorDuplicateEmail, r)
	}
}

func (r *row) flagDuplicate(code api.RosterRowError, otherRow *row) {
	r.addError(code)
	r.DuplicateRowNumber = &otherRow.RowNumber
}

// matchMembers sets the member of each valid row. Emails are matched first, so that a row without
// one cannot take the namesake whom another row identifies by email.
func (d directory) matchMembers(rows []*row) {
	matchedByEmail := map[*model.User]bool{}
	for _, r := range rows {
		if len(r.Errors) == 0 && r.Email != nil {
			d.matchByEmail(r)
			matchedByEmail[r.member] = true
		}
	}
	for _, r := range rows {
		if len(r.Errors) == 0 && r.member == nil && r.isAthlete() {
			d.matchByName(r, matchedByEmail)
		}
	}
}

// flagRepeatedPeople keeps the first valid row for each person and rejects the later ones.
func flagRepeatedPeople(rows []*row) {
	firstRowByIdentity := map[string]*row{}
	for _, r := range rows {
		if len(r.Errors) > 0 {
			continue
		}
		identity := r.getIdentity()
		if firstRow, isDuplicate := firstRowByIdentity[identity]; isDuplicate {
			r.flagDuplicate(api.RosterRowErrorDuplicateName, firstRow)
		} else {
			firstRowByIdentity[identity] = r
		}
	}
}

// getIdentity returns a key that is equal for rows that cannot be told apart.
func (r *row) getIdentity() string {
	switch {
	case r.member != nil:
		return r.member.ID.String()
	case r.Email != nil:
		return *r.Email
	default:
		return textutil.FoldName(*r.Name)
	}
}

func (d directory) matchByEmail(r *row) {
	owner := d.membersByEmail[*r.Email]
	if owner == nil {
		return
	}
	if r.isAthlete() == (owner.Role == api.RoleAthlete) {
		r.member = owner
		return
	}
	// An earlier import of the same row may have made the address a parent's email.
	for _, athlete := range d.listAthletes(*r.Name) {
		if r.isAthlete() && d.isGuardianOf(*r.Email, athlete) {
			r.member = athlete
			return
		}
	}
	r.addError(api.RosterRowErrorEmailTaken)
	r.MatchedName = &owner.Name
}

// matchByName matches an athlete when the row or the member has no email.
func (d directory) matchByName(r *row, matchedByEmail map[*model.User]bool) {
	namesakes := d.listAthletes(*r.Name)
	candidates := slices.DeleteFunc(slices.Clone(namesakes), func(athlete *model.User) bool {
		return matchedByEmail[athlete] || (r.Email != nil && athlete.Email != nil)
	})
	isOtherFamily := func(athlete *model.User) bool {
		return !slices.ContainsFunc(r.guardians, func(guardian api.RosterGuardian) bool { return d.isGuardianOf(guardian.Email, athlete) })
	}
	if len(candidates) > 1 {
		if candidates = slices.DeleteFunc(candidates, isOtherFamily); len(candidates) != 1 {
			r.addError(api.RosterRowErrorAmbiguousName)
			return
		}
	}
	if len(candidates) == 1 {
		r.member = candidates[0]
	} else if len(namesakes) > 0 {
		r.addNotice(api.RosterRowNoticeSameNameAsMember)
	}
}

// flagAthleteGuardians rejects each row whose guardian has the email of an athlete, in the file or
// in the club.
func (d directory) flagAthleteGuardians(rows []*row) {
	isAthleteEmail := map[string]bool{}
	for _, r := range rows {
		if r.isAthlete() && r.Email != nil && len(r.Errors) == 0 {
			isAthleteEmail[*r.Email] = true
		}
	}
	for email, member := range d.membersByEmail {
		isAthleteEmail[email] = member.Role == api.RoleAthlete
	}
	for _, r := range rows {
		if slices.ContainsFunc(r.guardians, func(guardian api.RosterGuardian) bool { return isAthleteEmail[guardian.Email] }) {
			r.addError(api.RosterRowErrorGuardianIsAthlete)
		}
	}
}
