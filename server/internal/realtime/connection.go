package realtime

import (
	"bufio"
	"io"
	"net"
	"net/http"
)

// maxConnectionBytes bounds what one client can make the parser buffer. An app sends its handshake
// and then 7 bytes per heartbeat, which reaches this limit after ten days.
const maxConnectionBytes = 256 << 10

// gatedWriter delays the reads of a hijacked connection until upgradeDone is closed.
//
// engine.io v2.5.0 starts to read before it has attached its listeners and timers. Without the
// delay it drops the handshake of a fast client, and an early heartbeat dereferences a nil timer.
type gatedWriter struct {
	http.ResponseWriter
	upgradeDone <-chan struct{}
}

func (w gatedWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffer, err := http.NewResponseController(w.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, err
	}
	return gatedConnection{connection, io.LimitReader(connection, maxConnectionBytes), w.upgradeDone}, buffer, nil
}

type gatedConnection struct {
	net.Conn
	reader      io.Reader
	upgradeDone <-chan struct{}
}

func (c gatedConnection) Read(buffer []byte) (int, error) {
	<-c.upgradeDone
	return c.reader.Read(buffer)
}
