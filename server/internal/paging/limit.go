package paging

import (
	"strconv"

	"gorm.io/gorm/clause"
)

// literalLimit is a LIMIT clause with its row count in the SQL text. For a parameter the planner
// assumes a tenth of the rows, and scans a whole club in order instead of using a filter's index.
type literalLimit int

func (literalLimit) Name() string { return "LIMIT" }

func (l literalLimit) Build(builder clause.Builder) {
	clause.Expr{SQL: strconv.Itoa(int(l))}.Build(builder)
}

func (l literalLimit) MergeClause(merged *clause.Clause) { merged.Expression = l }
