package rosterimport

import (
	"cmp"
	"fmt"
	"strings"

	"splitline/server/api"
)

// The precision keeps the result within maxNameLength.
var familyNameFormats = map[api.Locale]string{api.LocaleEn: "%.190s family", api.LocaleEs: "Familia %.190s"}

// assignGuardianNames gives each guardian address one name on all rows. In order of precedence it
// is the name of the member or of the row with that address, the latest correction, the first name
// in the file, or the child's family name.
func (p *Plan) assignGuardianNames(rows []*row, corrections []api.RosterCorrection) {
	namesByEmail := map[string]string{}
	rowsByNumber := map[int]*row{}
	for _, r := range rows {
		rowsByNumber[r.RowNumber] = r
		for _, guardian := range r.guardians {
			namesByEmail[guardian.Email] = cmp.Or(namesByEmail[guardian.Email], guardian.Name)
		}
	}
	for _, correction := range corrections {
		if r := rowsByNumber[correction.RowNumber]; r != nil {
			for _, guardian := range r.guardians {
				namesByEmail[guardian.Email] = cmp.Or(guardian.Name, namesByEmail[guardian.Email])
			}
		}
	}
	for _, r := range rows {
		if r.Email != nil && r.Name != nil && !r.isAthlete() {
			namesByEmail[*r.Email] = *r.Name
		}
	}
	for email, member := range p.directory.membersByEmail {
		namesByEmail[email] = member.Name
	}

	for _, r := range rows {
		for index, guardian := range r.guardians {
			if namesByEmail[guardian.Email] == "" && r.Name != nil {
				namesByEmail[guardian.Email] = formatFamilyName(*r.Name, p.getLocale(r))
			}
			r.guardians[index].Name = namesByEmail[guardian.Email]
		}
	}
}

func formatFamilyName(childName string, locale api.Locale) string {
	familyName, _, isFamilyNameFirst := strings.Cut(childName, ",")
	if _, remainder, hasSpace := strings.Cut(childName, " "); hasSpace && !isFamilyNameFirst {
		familyName = remainder
	}
	return fmt.Sprintf(familyNameFormats[locale], familyName)
}
