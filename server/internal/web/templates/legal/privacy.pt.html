{{template "legal-top" .}}
<h2>O que guardamos</h2>
<ul>
  <li><strong>Sua conta:</strong> e-mail, nome, idioma e preferências, o identificador do Google ou da Apple, se você entrar por eles, e seu pedido, se quiser ser organizador.</li>
  <li><strong>Seu jogo:</strong> campanhas em que entrou, moedas, respostas de quizzes, prêmios e convites.</li>
  <li><strong>Sua posição ao concluir um drop,</strong> para confirmar que você estava lá, e ao iniciar a demo, para criar os drops ao seu redor. Não gravamos seu trajeto e nunca usamos a localização em segundo plano.</li>
  <li><strong>As fotos de momentos que você compartilha,</strong> sem os dados de localização. Só você pode baixá-las dos nossos servidores. Fora isso, a câmera é usada apenas no seu celular.</li>
</ul>
<p>Usamos esses dados para oferecer o jogo que você escolheu jogar e mantê-lo justo. Não os vendemos nem os usamos para publicidade.</p>
<h2>Quem vê</h2>
<ul>
  <li>Organizadores e patrocinadores recebem totais, que não identificam ninguém.</li>
  <li>A equipe de prêmios vê seu nome e seu prêmio quando você mostra um código.</li>
  <li>Se você fizer parte de uma equipe de prêmios, o organizador vê seu nome e seu e-mail, e a equipe vê quem entregou cada prêmio: seu nome, ou seu e-mail se você não tiver definido um nome. Nossos administradores veem o nome e o e-mail de quem pede para ser organizador.</li>
  <li>Se o seu jogo parecer impossível, como cruzar a cidade em segundos, ou se muitos dos seus convidados nunca jogarem, o organizador vê seu nome, seu saldo e o motivo, mas nenhuma posição. Quem decide o que fazer é uma pessoa.</li>
  <li>O Google desenha o mapa e recebe relatórios de falhas pelo Firebase Crashlytics. Os relatórios trazem dados do aparelho, mas não seu nome, e-mail ou posição.</li>
  <li>Os fornecedores que hospedam nossos servidores e entregam nossos e-mails tratam dados em nosso nome.</li>
</ul>
<h2>Prevenção de abuso</h2>
<p>Um convite paga uma única vez por pessoa. Para garantir isso, cada campanha guarda um hash com chave dos e-mails que entraram nela até o fim dos resgates, 7 dias depois do encerramento, mesmo que você exclua sua conta. A demo nunca termina, por isso guarda cada hash por 7 dias a partir da sua entrada. O hash não mostra seu endereço. Para limitar tentativas de acesso, também guardamos por pouco tempo hashes de e-mails e de endereços IP.</p>
<h2>Suas escolhas</h2>
<p>Guardamos seus dados até você <a href="/delete-account?lang=pt">excluir sua conta</a>. Em Conta, você pode corrigir seu nome e exportar seus dados. As permissões de localização, câmera e notificações podem ser retiradas nos ajustes do celular.</p>
<h2>Contato</h2>
<p>Para qualquer dúvida ou pedido sobre seus dados, escreva para {{template "contact" .}}. Você também pode reclamar à autoridade de proteção de dados do seu país.</p>
{{template "bottom" .}}
