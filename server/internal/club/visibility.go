package club

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
)

// ListVisibilityRules returns one rule per resource.
func ListVisibilityRules(tx *gorm.DB) ([]model.VisibilityRule, error) {
	var rules []model.VisibilityRule
	if err := tx.Order("resource").Find(&rules).Error; err != nil {
		return nil, fmt.Errorf("list visibility rules: %w", err)
	}
	return rules, nil
}

// SetVisibility changes one cell of the matrix, so concurrent edits of other cells are kept.
func SetVisibility(tx *gorm.DB, viewer access.Viewer, input api.VisibilityInput) (model.VisibilityRule, error) {
	var rule model.VisibilityRule
	if !viewer.CanSetVisibility(input.Role) {
		return rule, access.ErrDenied
	}
	if err := tx.Take(&rule, "resource = ?", input.Resource).Error; err != nil {
		return rule, fmt.Errorf("get visibility rule for %s: %w", input.Resource, err)
	}
	rule.Roles = slices.DeleteFunc(rule.Roles, func(role api.Role) bool { return role == input.Role })
	if input.IsVisible {
		rule.Roles = append(rule.Roles, input.Role)
	}
	if err := tx.Updates(&rule).Error; err != nil {
		return rule, fmt.Errorf("update visibility rule for %s: %w", input.Resource, err)
	}
	return rule, nil
}
