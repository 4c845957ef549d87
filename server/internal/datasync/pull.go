package datasync

import (
	"database/sql"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
)

const maxPageRowCount = 5000

// changedSourcesQuery returns the index of each source that has a change after @since.
var changedSourcesQuery = buildChangedSourcesQuery()

// page is a pull response while it is filled.
type page struct {
	api.SyncPullResponse
	viewer   access.Viewer
	cursor   cursor
	rowCount int
}

// Pull returns the next page of changes after cursorText that viewer may see. tx must read one
// snapshot, so that the club's change counter matches the rows.
func Pull(tx *gorm.DB, viewer access.Viewer, cursorText string) (api.SyncPullResponse, error) {
	club, err := access.GetByID[model.Club](tx, viewer.ClubID)
	if err != nil {
		return api.SyncPullResponse{}, err
	}
	p := &page{viewer: viewer, SyncPullResponse: api.SyncPullResponse{Tombstones: []api.Tombstone{}}}
	p.cursor, p.Reset = resumeCursor(cursorText, club, viewer)
	if clubChecksum := computeChecksum(club.ToAPI()); clubChecksum != p.cursor.ClubChecksum {
		p.Rows.Club, p.cursor.ClubChecksum = new(club.ToAPI()), clubChecksum
	}
	if p.cursor.SinceSeq == p.cursor.UntilSeq {
		p.cursor.UntilSeq = club.ChangeSeq
	}
	if p.cursor.SinceSeq != p.cursor.UntilSeq {
		if err := p.readSources(tx); err != nil {
			return api.SyncPullResponse{}, err
		}
	}
	// A row that changed between two pages moved past UntilSeq, so it needs a further page.
	p.HasMore = p.cursor.SinceSeq < club.ChangeSeq
	p.Cursor, err = p.cursor.encode()
	return p.SyncPullResponse, err
}

// readSources fills p and advances its cursor.
func (p *page) readSources(tx *gorm.DB) error {
	var changedIndexes []int
	if err := tx.Raw(changedSourcesQuery, sql.Named("since", p.cursor.SinceSeq)).Scan(&changedIndexes).Error; err != nil {
		return fmt.Errorf("find tables changed after %d: %w", p.cursor.SinceSeq, err)
	}
	for _, index := range changedIndexes {
		if index < int(p.cursor.SourceIndex) {
			continue
		}
		if index > int(p.cursor.SourceIndex) {
			p.cursor.SourceIndex, p.cursor.LastKey = uint8(index), rowKey{}
		}
		if err := sources[index].read(p, tx.Table(sources[index].tableName)); err != nil {
			return err
		}
		if p.rowCount == maxPageRowCount {
			return nil
		}
	}
	p.cursor.SinceSeq, p.cursor.SourceIndex, p.cursor.LastKey = p.cursor.UntilSeq, 0, rowKey{}
	return nil
}

type keyedRow[Row any] struct {
	Row       Row `gorm:"embedded"`
	ChangeSeq int64
	KeyID     uuid.UUID
}

// readRows returns as many rows of query after the cursor as fit in p, and advances the cursor.
func readRows[Row, Item any](p *page, query *gorm.DB, idColumn string, convert func(Row) Item) ([]Item, error) {
	seqExpression := "change_seq"
	// A family's first pull reads few of the club's rows. The addition rules out the index on
	// change_seq, in which the planner would scan all of them.
	if p.cursor.SinceSeq == 0 && !p.viewer.IsStaff() {
		seqExpression = "change_seq + 0"
	}
	keyExpressions := seqExpression + ", " + idColumn
	query = query.Select("*, "+idColumn+" AS key_id").Where(seqExpression+" <= ?", p.cursor.UntilSeq)
	if lastKey := p.cursor.LastKey; lastKey == (rowKey{}) {
		query = query.Where(seqExpression+" > ?", p.cursor.SinceSeq)
	} else {
		query = query.Where("("+keyExpressions+") > (?, ?)", lastKey.ChangeSeq, lastKey.ID)
	}
	var rows []keyedRow[Row]
	if err := query.Order(keyExpressions).Limit(maxPageRowCount - p.rowCount).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read changes of %s: %w", query.Statement.Table, err)
	}
	p.rowCount += len(rows)
	if len(rows) > 0 {
		lastRow := rows[len(rows)-1]
		p.cursor.LastKey = rowKey{ChangeSeq: lastRow.ChangeSeq, ID: lastRow.KeyID}
	}
	return model.ConvertRows(rows, func(row keyedRow[Row]) Item { return convert(row.Row) }), nil
}

func buildChangedSourcesQuery() string {
	selects := make([]string, len(sources))
	for index, source := range sources {
		selects[index] = fmt.Sprintf("(SELECT %d FROM %s WHERE change_seq > @since ORDER BY change_seq DESC LIMIT 1)", index, source.tableName)
	}
	return strings.Join(selects, " UNION ALL ") + " ORDER BY 1"
}
