package api

import (
	"context"

	"dapple.app/server/internal/share"
)

type shareHandlers struct {
	shares    *share.Store
	publicURL string
}

func (h shareHandlers) CreateShare(ctx context.Context, request CreateShareRequestObject) (CreateShareResponseObject, error) {
	body := request.Body
	if _, err := decodePolyline(body.Polyline); err != nil {
		return nil, err
	}
	created, err := h.shares.Create(ctx, getSession(ctx).Account.ID, share.Details{
		WalkID: body.WalkID, WatcherLabels: body.WatcherLabels, DisplayName: getOrZero(body.DisplayName), Polyline: body.Polyline,
	})
	if err != nil {
		return nil, err
	}
	return CreateShare201JSONResponse{ID: created.ID, ExpiresAt: created.ExpiresAt, URL: h.publicURL + "/watch/" + created.ID}, nil
}

func (h shareHandlers) GetShare(ctx context.Context, request GetShareRequestObject) (GetShareResponseObject, error) {
	found, err := h.shares.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetShare200JSONResponse(*encodeShare(found)), nil
}

func (h shareHandlers) AddPing(ctx context.Context, request AddPingRequestObject) (AddPingResponseObject, error) {
	body := request.Body
	ping := share.Ping{Lat: body.Lat, Lng: body.Lng, Time: body.TS, Status: string(body.Status)}
	return AddPing204Response{}, h.shares.AddPing(ctx, getSession(ctx).Account.ID, request.ID, ping)
}

func (h shareHandlers) ReplaceShareRoute(ctx context.Context, request ReplaceShareRouteRequestObject) (ReplaceShareRouteResponseObject, error) {
	if _, err := decodePolyline(request.Body.Polyline); err != nil {
		return nil, err
	}
	return ReplaceShareRoute204Response{}, h.shares.ReplaceRoute(ctx, getSession(ctx).Account.ID, request.ID, request.Body.Polyline)
}

func (h shareHandlers) EndShare(ctx context.Context, request EndShareRequestObject) (EndShareResponseObject, error) {
	return EndShare204Response{}, h.shares.End(ctx, getSession(ctx).Account.ID, request.ID, share.EndReason(request.Body.Reason))
}

func (h shareHandlers) RevokeShare(ctx context.Context, request RevokeShareRequestObject) (RevokeShareResponseObject, error) {
	return RevokeShare204Response{}, h.shares.End(ctx, getSession(ctx).Account.ID, request.ID, share.EndReasonRevoked)
}

func encodeShare(live share.Share) *LiveShare {
	return &LiveShare{
		Status:      LiveShareStatusLive,
		Polyline:    live.Polyline,
		LastPing:    encodePing(live.LastPing),
		DisplayName: live.DisplayName,
		ExpiresAt:   live.ExpiresAt.UTC(),
	}
}

func encodePing(ping *share.Ping) *LocationPing {
	if ping == nil {
		return nil
	}
	return &LocationPing{Lat: ping.Lat, Lng: ping.Lng, TS: ping.Time.UTC(), Status: LocationPingStatus(ping.Status)}
}
