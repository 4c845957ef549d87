package database

import (
	"context"
	"database/sql/driver"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
)

// beginQueryKey is the context key of the statements that replace a transaction's BEGIN. pgx has
// that option, and database/sql has no other way to pass it.
type beginQueryKey struct{}

type connector struct{ driver.Connector }

func (c connector) Connect(ctx context.Context) (driver.Conn, error) {
	opened, err := c.Connector.Connect(ctx)
	if err != nil {
		return nil, err
	}
	return connection{opened.(*stdlib.Conn)}, nil
}

// connection adds beginQueryKey and a faster encoding of ids to pgx's driver.Conn.
type connection struct{ *stdlib.Conn }

func (c connection) unwrap() *pgx.Conn { return c.Conn.Conn() }

// CheckNamedValue converts a uuid.UUID, which pgx would format, fail to encode and parse again.
func (c connection) CheckNamedValue(parameter *driver.NamedValue) error {
	if id, ok := parameter.Value.(uuid.UUID); ok {
		parameter.Value = pgtype.UUID{Bytes: id, Valid: true}
	}
	return nil
}

func (c connection) BeginTx(ctx context.Context, options driver.TxOptions) (driver.Tx, error) {
	beginQuery, ok := ctx.Value(beginQueryKey{}).(string)
	if !ok {
		return c.Conn.BeginTx(ctx, options)
	}
	tx, err := c.unwrap().BeginTx(ctx, pgx.TxOptions{BeginQuery: beginQuery})
	if err != nil {
		return nil, err
	}
	return transaction{ctx, tx}, nil
}

type transaction struct {
	ctx context.Context
	tx  pgx.Tx
}

func (t transaction) Commit() error { return t.tx.Commit(t.ctx) }

func (t transaction) Rollback() error { return t.tx.Rollback(t.ctx) }
