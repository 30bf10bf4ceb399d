import { useRef, useState } from 'react';

import Button from '../../components/Button';
import SheetContent from '../../components/SheetContent';
import SheetFrame from '../../components/SheetFrame';
import TextField from '../../components/TextField';
import TopLayer from '../../components/TopLayer';
import { useDisconnect } from '../../hooks/useDisconnect.js';
import { useController, useServices, useSessionStore } from '../../hooks/useStores.js';
import { describeError } from '../../utils/describeError.js';

function LoginForm({ loginPrompt, onClose }) {
    const { session } = useServices();
    const controller = useController();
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
        <SheetContent
            icon="lock-outline"
            title="Sign in"
            subtitle={`${controller.name} requires a login`}
            onClose={onClose}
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
        </SheetContent>
    );
}

/** Asks for the login over whichever screen or sheet is open, whenever the session needs one. */
export default function LoginSheet() {
    const loginPrompt = useSessionStore((session) => session.loginPrompt);
    const disconnect = useDisconnect();
    if (!loginPrompt) {
        return null;
    }
    return (
        <TopLayer onRequestClose={disconnect}>
            <SheetFrame isDraggable={false} onClose={disconnect}>
                <LoginForm loginPrompt={loginPrompt} onClose={disconnect} />
            </SheetFrame>
        </TopLayer>
    );
}
