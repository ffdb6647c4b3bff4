package main

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dapple.app/server/internal/api"
	"dapple.app/server/internal/auth"
)

// devHandlers serves the paths under /dev/.
type devHandlers struct {
	forecasts *fakeWeather
	inbox     *mailbox
	pool      *pgxpool.Pool
}

type weatherBody struct {
	Setting string `json:"setting"`
}

func newDevHandler(forecasts *fakeWeather, inbox *mailbox, pool *pgxpool.Pool) http.Handler {
	handlers := devHandlers{forecasts: forecasts, inbox: inbox, pool: pool}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /dev/weather", serveJSON(handlers.getWeather))
	mux.HandleFunc("PUT /dev/weather", serveJSON(handlers.setWeather))
	mux.HandleFunc("GET /dev/mail", serveJSON(handlers.listMails))
	mux.HandleFunc("POST /dev/login", serveJSON(handlers.signIn))
	mux.HandleFunc("GET /dev/mailbox", handlers.renderMailbox)
	mux.HandleFunc("OPTIONS /dev/", func(http.ResponseWriter, *http.Request) {})
	// The browser preview calls these paths from its own origin.
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		for _, name := range []string{"Origin", "Methods", "Headers"} {
			writer.Header().Set("Access-Control-Allow-"+name, "*")
		}
		mux.ServeHTTP(writer, request)
	})
}

// serveJSON sends the result of handle as JSON, or its error as HTTP 400.
func serveJSON(handle func(*http.Request) (any, error)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		result, err := handle(request)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		if err := json.NewEncoder(writer).Encode(result); err != nil {
			slog.Warn("write dev response", "error", err)
		}
	}
}

func (h devHandlers) getWeather(*http.Request) (any, error) {
	return weatherBody{Setting: h.forecasts.defaultSetting.Load().name}, nil
}

func (h devHandlers) setWeather(request *http.Request) (any, error) {
	var body weatherBody
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, err
	}
	setting, err := parseWeatherSetting(body.Setting)
	if err != nil {
		return nil, err
	}
	h.forecasts.defaultSetting.Store(&setting)
	return body, nil
}

func (h devHandlers) listMails(request *http.Request) (any, error) {
	return h.inbox.listMails(request.URL.Query().Get("to")), nil
}

func (h devHandlers) renderMailbox(writer http.ResponseWriter, _ *http.Request) {
	if err := mailboxPage.Execute(writer, h.inbox.listMails("")); err != nil {
		slog.Warn("render mailbox", "error", err)
	}
}

// signIn is the test login: it starts a session for any address, without a mail.
func (h devHandlers) signIn(request *http.Request) (any, error) {
	var body api.MagicLinkRequest
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, err
	}
	email, err := auth.NormalizeEmail(body.Email)
	if err != nil {
		return nil, err
	}
	var session auth.Session
	err = pgx.BeginFunc(request.Context(), h.pool, func(tx pgx.Tx) error {
		session, err = auth.StartSession(request.Context(), tx, email, time.Now())
		return err
	})
	return api.EncodeSession(session), err
}
