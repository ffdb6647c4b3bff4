package api

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"dapple.app/server/internal/share"
)

const (
	// Below the 60 s idle timeout that proxies commonly have.
	keepAliveInterval = 25 * time.Second
	viewerReadTimeout = 60 * time.Second
	frameWriteTimeout = 10 * time.Second
	// Viewers send only control frames.
	maxViewerMessageBytes = 256
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  maxViewerMessageBytes,
	WriteBufferPool: &sync.Pool{},
	// The share id is the credential and no cookie is involved, so the origin does not matter.
	CheckOrigin: func(*http.Request) bool { return true },
	// streamResponse reports the failure as a problem document.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

type streamHandlers struct {
	relay        *share.Relay
	shuttingDown <-chan struct{}
}

func (h streamHandlers) StreamShare(ctx context.Context, request StreamShareRequestObject) (StreamShareResponseObject, error) {
	httpRequest := ctx.Value(gin.ContextRequestKey).(*http.Request)
	return streamResponse{streamHandlers: h, request: httpRequest, shareID: request.ID}, nil
}

// streamResponse takes over the connection when the generated code writes the response.
type streamResponse struct {
	streamHandlers
	request *http.Request
	shareID string
}

func (r streamResponse) VisitStreamShareResponse(writer http.ResponseWriter) error {
	subscription, err := r.relay.Subscribe(r.shareID)
	if err != nil {
		return err
	}
	defer subscription.Close()
	firstCtx, cancelFirst := context.WithTimeout(r.request.Context(), requestTimeout)
	defer cancelFirst()
	event, err := subscription.Next(firstCtx)
	if err != nil {
		return err
	}
	conn, err := upgrader.Upgrade(writer, r.request, nil)
	if err != nil {
		return newProblem(ProblemCodeInvalidRequest, "expected a WebSocket handshake")
	}
	defer conn.Close()

	ctx, cancel := context.WithCancel(r.request.Context())
	defer cancel()
	go func() { defer cancel(); discardMessages(conn) }()
	go func() { defer cancel(); r.keepAlive(ctx, conn) }()
	closeMessage := websocket.FormatCloseMessage(forwardEvents(ctx, conn, subscription, event), "")
	// The viewer may be gone already, and nothing else can be sent after the upgrade.
	_ = conn.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(time.Second))
	return nil
}

// forwardEvents sends event and its successors, and returns the close code.
func forwardEvents(ctx context.Context, conn *websocket.Conn, subscription *share.Subscription, event share.Event) int {
	for {
		err := conn.SetWriteDeadline(time.Now().Add(frameWriteTimeout))
		if err != nil || conn.WriteJSON(encodeShareEvent(event)) != nil {
			return websocket.CloseTryAgainLater
		}
		if event.EndReason != "" {
			return websocket.CloseNormalClosure
		}
		if event, err = subscription.Next(ctx); err != nil {
			return websocket.CloseTryAgainLater
		}
	}
}

// discardMessages processes control frames until the viewer disconnects or stops answering.
func discardMessages(conn *websocket.Conn) {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(viewerReadTimeout)) }
	conn.SetReadLimit(maxViewerMessageBytes)
	conn.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = conn.ReadMessage()
	}
}

// keepAlive sends WebSocket pings until ctx ends, a write fails or the replica shuts down.
func (r streamResponse) keepAlive(ctx context.Context, conn *websocket.Conn) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-r.shuttingDown:
			return
		case <-time.After(keepAliveInterval):
			if conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(frameWriteTimeout)) != nil {
				return
			}
		}
	}
}

func encodeShareEvent(event share.Event) ShareEvent {
	switch {
	case event.Snapshot != nil:
		return ShareEvent{Type: ShareEventTypeSnapshot, Share: encodeShare(*event.Snapshot)}
	case event.Ping != nil:
		return ShareEvent{Type: ShareEventTypePing, Ping: encodePing(event.Ping)}
	default:
		return ShareEvent{Type: ShareEventTypeEnded, EndReason: new(ShareEndReason(event.EndReason))}
	}
}
