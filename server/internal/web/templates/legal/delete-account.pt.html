{{template "legal-top" .}}
<h2>Pelo app</h2>
<ol>
  <li>Abra o Perambo e vá em <strong>Conta</strong>.</li>
  <li>Toque em <strong>Excluir conta</strong>.</li>
  <li>Confirme. A exclusão é imediata e não pode ser desfeita.</li>
</ol>
<h2>Sem o app</h2>
<p>Escreva para {{template "contact" .}} usando o e-mail da sua conta e peça a exclusão.</p>
<h2>O que é excluído</h2>
<p>Seu nome, e-mail, acessos, posições, respostas de quizzes e fotos de momentos. Você perde suas moedas, e os prêmios que não retirou voltam para o estoque.</p>
<h2>O que permanece</h2>
<ul>
  <li>Os totais das campanhas, que deixam de apontar para você.</li>
  <li>As campanhas que você organizou, para que os jogadores possam terminar.</li>
  <li>Um hash com chave do seu e-mail em cada campanha em que entrou, até o fim dos resgates. A <a href="/privacy?lang=pt">política de privacidade</a> explica o motivo.</li>
</ul>
{{template "bottom" .}}
