package access

import (
	"splitline/server/api"
	"splitline/server/internal/model"
)

// CanCreateMember reports whether v may create an account with role.
func (v Viewer) CanCreateMember(role api.Role) bool {
	return v.IsAdmin() || (v.IsStaff() && role == api.RoleAthlete)
}

// CanEditProfile reports whether v may change the name and training group of member.
func (v Viewer) CanEditProfile(member model.User) bool {
	return v.IsAdmin() || (v.IsStaff() && member.Role == api.RoleAthlete && member.ArchivedAt == nil)
}

// CanSetVisibility reports whether v may change what role sees. Nobody may do so for admins.
func (v Viewer) CanSetVisibility(role api.Role) bool {
	if role == api.RoleCoach {
		return v.IsAdmin()
	}
	return v.IsStaff() && role != api.RoleAdmin
}
