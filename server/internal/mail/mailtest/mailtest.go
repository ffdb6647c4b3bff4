// Package mailtest runs an SMTP server on loopback for tests.
package mailtest

import (
	"errors"
	"io"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// Delivery is a message as the server received it.
type Delivery struct {
	Recipients []string
	Data       string
}

// Server records the messages that it accepts.
type Server struct {
	URL string
	// IsRejecting makes the server refuse every recipient.
	IsRejecting atomic.Bool

	mutex      sync.Mutex
	deliveries []Delivery
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{URL: "smtp://" + listener.Addr().String()}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil }))
	go func() { _ = smtpServer.Serve(listener) }() // Returns when the listener closes.
	t.Cleanup(func() { _ = listener.Close() })
	return server
}

// ListDeliveries returns the accepted messages, oldest first.
func (s *Server) ListDeliveries() []Delivery {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.deliveries)
}

type session struct {
	server     *Server
	recipients []string
}

func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsRejecting.Load() {
		return errors.New("mailbox <" + recipient + "> is unavailable")
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.deliveries = append(s.server.deliveries, Delivery{Recipients: s.recipients, Data: string(data)})
	return nil
}
