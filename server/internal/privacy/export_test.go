package privacy

// ListDeletedColumns returns the columns from which a deletion removes the child.
func ListDeletedColumns() (columns []string) {
	for _, step := range deletionSteps {
		columns = append(columns, step.columns...)
	}
	return columns
}
