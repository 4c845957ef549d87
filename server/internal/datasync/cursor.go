package datasync

import (
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"hash/crc64"

	"github.com/google/uuid"

	"splitline/server/internal/access"
	"splitline/server/internal/model"
)

var checksumTable = crc64.MakeTable(crc64.ECMA)

// cursor is the state of a phone's pull. The phone has every change up to SinceSeq, and is reading
// the changes up to UntilSeq one source after another. The two are equal when no read is under way.
type cursor struct {
	// ScopeChecksum covers everything whose change invalidates the rows on the phone.
	ScopeChecksum uint64
	// ClubChecksum covers the club row that the phone has, which has no change_seq of its own.
	ClubChecksum       uint64
	SinceSeq, UntilSeq int64
	SourceIndex        uint8
	// LastKey is the last row read from the source, or zero at its start.
	LastKey rowKey
}

// rowKey orders the rows of one source. The rows of one transaction share a ChangeSeq.
type rowKey struct {
	ChangeSeq int64
	ID        uuid.UUID
}

func (c cursor) encode() (string, error) {
	content, err := binary.Append(nil, binary.BigEndian, c)
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(content), nil
}

// resumeCursor returns the cursor that text encodes. If the phone must start again, because text is
// empty, malformed, made for another scope or ahead of a restored database, it returns a new one.
func resumeCursor(text string, club model.Club, viewer access.Viewer) (resumed cursor, isReset bool) {
	scopeChecksum := computeScopeChecksum(club, viewer)
	content, err := base64.RawURLEncoding.DecodeString(text)
	if err == nil {
		_, err = binary.Decode(content, binary.BigEndian, &resumed)
	}
	if err != nil || resumed.ScopeChecksum != scopeChecksum || resumed.UntilSeq > club.ChangeSeq {
		return cursor{ScopeChecksum: scopeChecksum}, true
	}
	return resumed, false
}

// GetCursors returns the cursor of a phone that has every change before the transaction of w, and
// the cursor that the same phone has once it has stored the Outcome of w.
func (w Writer) GetCursors() (before, after string, err error) {
	club, err := access.GetByID[model.Club](w.Tx, w.Viewer.ClubID)
	if err != nil {
		return "", "", err
	}
	c := cursor{ScopeChecksum: computeScopeChecksum(club, w.Viewer), ClubChecksum: computeChecksum(club.ToAPI())}
	c.SinceSeq, c.UntilSeq = club.ChangeSeq-1, club.ChangeSeq-1
	if before, err = c.encode(); err != nil {
		return "", "", err
	}
	c.SinceSeq, c.UntilSeq = club.ChangeSeq, club.ChangeSeq
	after, err = c.encode()
	return before, after, err
}

func computeScopeChecksum(club model.Club, viewer access.Viewer) uint64 {
	return computeChecksum(club.SyncEpoch, viewer.UserID, viewer.Role, viewer.ChildIDs, viewer.HiddenResources)
}

func computeChecksum(values ...any) uint64 {
	return crc64.Checksum(fmt.Appendln(nil, values...), checksumTable)
}
