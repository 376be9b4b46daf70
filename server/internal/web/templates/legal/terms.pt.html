{{template "legal-top" .}}
<h2>Sua conta</h2>
<p>Ao usar o Perambo, você aceita estes termos. É preciso ter pelo menos 13 anos e, se for menor de idade, a autorização de um responsável. Mantenha uma única conta e não compartilhe seus links ou códigos de acesso.</p>
<h2>Jogue com segurança</h2>
<p>O Perambo acontece no mundo real. Preste atenção ao seu redor, nunca jogue dirigindo ou pedalando e não entre em áreas privadas ou fechadas. Nenhum drop vale um risco: pule os que você não puder alcançar com segurança.</p>
<h2>Moedas e prêmios</h2>
<ul>
  <li>Jogar é grátis. As moedas pertencem a uma campanha, não valem dinheiro e não podem ser compradas, vendidas nem transferidas.</li>
  <li>O organizador de cada campanha define as regras, fornece e entrega os prêmios enquanto durar o estoque.</li>
  <li>Você pode resgatar prêmios até 7 dias depois do fim da campanha. Se um código expirar sem uso, as moedas voltam para você.</li>
  <li>A Apple e o Google não patrocinam nenhuma campanha nem participam delas de forma alguma.</li>
</ul>
<h2>Jogo limpo</h2>
<p>Não falsifique sua localização, não automatize o jogo e não convide contas suas. O organizador pode bloquear quem fizer isso, o que cancela os prêmios ainda não retirados.</p>
<h2>Seu conteúdo</h2>
<p>Suas fotos continuam sendo suas. Peça permissão antes de fotografar outras pessoas. Você nos autoriza a guardar o que enviar apenas para prestar o serviço.</p>
<h2>Organizadores</h2>
<p>Os organizadores devem ter os direitos sobre o que enviam, colocar drops apenas onde o público possa ir com segurança, honrar os prêmios oferecidos e cumprir as leis sobre promoções que se aplicam a eles. Podemos encerrar uma campanha ou retirar o acesso de quem descumprir estes termos.</p>
<h2>O serviço</h2>
<p>Localização, RA e conexão dependem do seu celular e da sua rede, por isso não podemos garantir que todo drop funcione o tempo todo. Nada aqui limita seus direitos de consumidor. Quando estes termos mudam, a data acima também muda.</p>
<h2>Contato</h2>
<p>Escreva para {{template "contact" .}}. Você pode <a href="/delete-account?lang=pt">excluir sua conta</a> quando quiser. Os nomes de lugares vêm do <a href="https://www.geonames.org">GeoNames</a>, sob a licença CC BY 4.0.</p>
{{template "bottom" .}}
