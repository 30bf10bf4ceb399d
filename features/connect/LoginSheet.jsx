import { useRef, useState } from 'react';

import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useDisconnect } from '../../hooks/useDisconnect.js';
import { useController, useServices, useSessionStore } from '../../hooks/useStores.js';
import { describeError } from '../../utils/describeError.js';

function LoginForm({ loginPrompt }) {
    const { session } = useServices();
    const controller = useController();
    const disconnect = useDisconnect();
    const passwordInputRef = useRef(null);
    const [username, setUsername] = useState(loginPrompt.username ?? '');
    const [password, setPassword] = useState('');
    const canSubmit = username.trim() !== '' && password !== '';

    function submitLogin() {
        if (canSubmit) {
            session.submitLogin({ username: username.trim(), password });
        }
    }

    return (
        <Sheet
            icon="lock-outline"
            title="Sign in"
            subtitle={`${controller.name} requires a login`}
            isDraggable={false}
            onClose={disconnect}
            footer={<Button label="Sign in" isDisabled={!canSubmit} onPress={submitLogin} />}
        >
            <TextField
                label="Username"
                value={username}
                onChangeText={setUsername}
                autoComplete="username"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordInputRef.current.focus()}
            />
            <TextField
                ref={passwordInputRef}
                label="Password"
                hint="The password is never saved."
                error={
                    loginPrompt.error && password === ''
                        ? describeError(loginPrompt.error)
                        : undefined
                }
                value={password}
                onChangeText={setPassword}
                secureTextEntry
                returnKeyType="go"
                onSubmitEditing={submitLogin}
            />
        </Sheet>
    );
}

/** Asks for the login over whichever screen is open, whenever the session needs one. */
export default function LoginSheet() {
    const loginPrompt = useSessionStore((session) => session.loginPrompt);
    return loginPrompt && <LoginForm loginPrompt={loginPrompt} />;
}
