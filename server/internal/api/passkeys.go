package api

import (
	"context"
	"encoding/json"

	"dapple.app/server/internal/auth"
)

type passkeyHandlers struct {
	passkeys *auth.Passkeys // Nil if PUBLIC_URL cannot be a relying party.
}

var errPasskeysDisabled = newProblem(ProblemCodeUnavailable, "passkeys need a domain name in PUBLIC_URL")

func (h passkeyHandlers) BeginPasskeyRegistration(ctx context.Context, _ BeginPasskeyRegistrationRequestObject) (BeginPasskeyRegistrationResponseObject, error) {
	if h.passkeys == nil {
		return nil, errPasskeysDisabled
	}
	challenge, err := h.passkeys.BeginRegistration(ctx, getSession(ctx).Account)
	if err != nil {
		return nil, err
	}
	encoded, err := encodeChallenge(challenge)
	return BeginPasskeyRegistration200JSONResponse{encoded}, err
}

func (h passkeyHandlers) FinishPasskeyRegistration(ctx context.Context, request FinishPasskeyRegistrationRequestObject) (FinishPasskeyRegistrationResponseObject, error) {
	if h.passkeys == nil {
		return nil, errPasskeysDisabled
	}
	credential, err := json.Marshal(request.Body.Credential)
	if err != nil {
		return nil, err
	}
	return FinishPasskeyRegistration204Response{}, h.passkeys.FinishRegistration(ctx, getSession(ctx).Account, request.Body.CeremonyID, credential)
}

func (h passkeyHandlers) BeginPasskeyLogin(ctx context.Context, _ BeginPasskeyLoginRequestObject) (BeginPasskeyLoginResponseObject, error) {
	if h.passkeys == nil {
		return nil, errPasskeysDisabled
	}
	challenge, err := h.passkeys.BeginLogin(ctx)
	if err != nil {
		return nil, err
	}
	encoded, err := encodeChallenge(challenge)
	return BeginPasskeyLogin200JSONResponse{encoded}, err
}

func (h passkeyHandlers) FinishPasskeyLogin(ctx context.Context, request FinishPasskeyLoginRequestObject) (FinishPasskeyLoginResponseObject, error) {
	if h.passkeys == nil {
		return nil, errPasskeysDisabled
	}
	credential, err := json.Marshal(request.Body.Credential)
	if err != nil {
		return nil, err
	}
	session, err := h.passkeys.FinishLogin(ctx, request.Body.CeremonyID, credential)
	if err != nil {
		return nil, err
	}
	return FinishPasskeyLogin200JSONResponse{EncodeSession(session)}, nil
}

// encodeChallenge converts the library's options struct to the free-form object of the API schema.
func encodeChallenge(challenge auth.Challenge) (PasskeyChallengeJSONResponse, error) {
	encoded := PasskeyChallengeJSONResponse{CeremonyID: challenge.CeremonyID}
	options, err := json.Marshal(challenge.Options)
	if err != nil {
		return encoded, err
	}
	err = json.Unmarshal(options, &encoded.Options)
	return encoded, err
}
