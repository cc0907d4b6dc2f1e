package main

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/rs/cors"

	"guixa/server/dev/fake"
)

// addDevRoutes shows what the fakes recorded, and admits the browser preview, which has another origin.
func addDevRoutes(apiHandler http.Handler, mailSender *fake.MailSender, pushSender *fake.PushSender) http.Handler {
	routes := http.NewServeMux()
	routes.Handle("/", apiHandler)
	routes.HandleFunc("GET /dev/mail", func(w http.ResponseWriter, r *http.Request) {
		writeItems(w, mailSender.ListSent(r.URL.Query().Get("to")))
	})
	routes.HandleFunc("GET /dev/pushes", func(w http.ResponseWriter, r *http.Request) {
		writeItems(w, pushSender.ListSent(r.URL.Query().Get("token")))
	})
	return cors.New(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{http.MethodHead, http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         int(time.Hour.Seconds()),
	}).Handler(routes)
}

func writeItems(w http.ResponseWriter, items any) {
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(map[string]any{"items": items})
}
