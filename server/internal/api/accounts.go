package api

import (
	"context"

	"dapple.app/server/internal/auth"
)

type accountHandlers struct {
	accounts *auth.Service
}

func (h accountHandlers) SendMagicLink(ctx context.Context, request SendMagicLinkRequestObject) (SendMagicLinkResponseObject, error) {
	return SendMagicLink202Response{}, h.accounts.SendMagicLink(ctx, request.Body.Email, getClientKey(ctx))
}

func (h accountHandlers) VerifyMagicLink(ctx context.Context, request VerifyMagicLinkRequestObject) (VerifyMagicLinkResponseObject, error) {
	session, err := h.accounts.VerifyToken(ctx, request.Body.Token)
	if err != nil {
		return nil, err
	}
	return VerifyMagicLink200JSONResponse{EncodeSession(session)}, nil
}

func (h accountHandlers) VerifyMagicCode(ctx context.Context, request VerifyMagicCodeRequestObject) (VerifyMagicCodeResponseObject, error) {
	session, err := h.accounts.VerifyCode(ctx, request.Body.Email, request.Body.Code, getClientKey(ctx))
	if err != nil {
		return nil, err
	}
	return VerifyMagicCode200JSONResponse{EncodeSession(session)}, nil
}

func (h accountHandlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.accounts.SignOut(ctx, getSession(ctx).Token)
}

func (h accountHandlers) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.accounts.DeleteAccount(ctx, getSession(ctx).Account)
}

// EncodeSession returns the response body for a new session.
func EncodeSession(session auth.Session) SessionJSONResponse {
	return SessionJSONResponse{
		SessionToken: session.Token,
		AccountID:    session.Account.ID.String(),
		Email:        session.Account.Email,
		ExpiresAt:    session.ExpiresAt,
	}
}
