id: tour-126437
region: jeju
lat: 33.244748
lng: 126.57305
address: 제주특별자치도 서귀포시 칠십리로214번길 37
importance: 3
category: nature
placeType: waterfall
designation: scenic-site
texts:
  ko:
    name: 정방폭포
    description: 한라산 남쪽 비탈을 내려온 물이 20미터가 넘는 주상절리 절벽에서 바닷가로 곧장 떨어집니다. 진시황의 명으로 불로초를 찾아온 서복이 이 암벽에 글을 새기고 서쪽으로 돌아갔다는 전설이 있으며, 서귀포라는 이름도 거기서 나왔다고 합니다. 이곳에는 아픈 역사도 있습니다. 제주 4·3 당시 폭포 위 일대에서 많은 주민이 처형되었습니다. 계단을 내려가면 물보라가 닿는 곳까지 다가갈 수 있지만, 둥근 바위가 미끄러우니 조심하시기 바랍니다.
  en:
    name: Jeongbang Falls
    description: "Water from Hallasan's southern slopes drops more than twenty metres off a columnar cliff, straight onto the seashore. Legend says Xu Fu, sent by China's first emperor to find the herb of immortality, carved a message here before sailing home, giving Seogwipo its name, the port of returning west. The spot also holds grief: many residents were executed above the falls during the April 3 Incident. Stairs lead down to within reach of the spray, where the rounded boulders can be slippery."
  ja:
    name: 正房瀑布
    description: 漢拏山の南斜面を下ってきた水が、高さ20メートル余りの柱状節理の崖から海辺へ直接落ちています。始皇帝の命で不老草を探しに来た徐福が、この岩壁に文字を刻んで西へ帰ったという伝説があり、西帰浦の地名もそこから生まれたといわれます。ここには痛ましい歴史もあります。済州4・3事件の際、滝の上の一帯で多くの住民が処刑されました。階段を下りるとしぶきのかかる所まで近づけますが、丸い岩は滑りやすいのでご注意ください。
  zh-Hans:
    name: 正房瀑布
    description: 从汉拏山南坡流下的溪水，自二十多米高的柱状节理悬崖直落海边。传说奉秦始皇之命寻找长生不老草的徐福曾在崖壁上刻字，随后向西归去，西归浦的地名便由此而来。这里也有一段沉痛的历史：济州4·3事件期间，许多居民在瀑布上方一带被处决。沿台阶而下，可以走到水雾扑面的地方，不过圆石湿滑，请多加小心。
  es:
    name: Cascada Jeongbang
    description: 'El agua de la ladera sur del Hallasan cae más de veinte metros por un acantilado de columnas, directa a la orilla del mar. Cuenta la leyenda que Xu Fu, enviado por el primer emperador chino a buscar la hierba de la inmortalidad, grabó aquí un mensaje antes de volver; de ahí Seogwipo, puerto del regreso al oeste. El lugar guarda también dolor: muchos vecinos fueron ejecutados sobre la cascada durante los sucesos del 3 de Abril. Unas escaleras bajan hasta donde salpica el agua, entre rocas redondeadas y resbaladizas.'
  pt:
    name: Cachoeira Jeongbang
    description: 'A água da encosta sul do Hallasan despenca mais de vinte metros de uma falésia de colunas, direto na beira do mar. Diz a lenda que Xu Fu, enviado pelo primeiro imperador chinês em busca da erva da imortalidade, gravou aqui uma mensagem antes de voltar; daí Seogwipo, porto do retorno ao oeste. O lugar também guarda dor: muitos moradores foram executados acima da queda durante o Incidente de 3 de Abril. Escadas descem até onde a água respinga, entre pedras arredondadas e escorregadias.'
  vi:
    name: Thác Jeongbang
    description: 'Nước từ sườn nam núi Hallasan đổ xuống hơn hai mươi mét từ vách đá hình cột, thẳng ra bờ biển. Tương truyền Từ Phúc, được Tần Thủy Hoàng sai đi tìm cỏ trường sinh, đã khắc chữ ở đây trước khi quay về, nên Seogwipo có tên nghĩa là bến trở về phương tây. Nơi này cũng mang nỗi đau: nhiều người dân bị hành quyết phía trên thác trong Sự kiện 3 tháng 4. Bậc thang dẫn xuống tận chỗ bụi nước bắn tới, nhưng các tảng đá tròn có thể rất trơn.'
  th:
    name: น้ำตกชองบัง
    description: สายน้ำจากลาดเขาฮัลลาซานด้านใต้ทิ้งตัวจากผาเสาหินสูงกว่ายี่สิบเมตรลงสู่ริมทะเลโดยตรง ตำนานเล่าว่าสวีฝู ผู้ที่จิ๋นซีฮ่องเต้ส่งมาหาสมุนไพรอมตะ ได้สลักข้อความไว้ที่นี่ก่อนล่องเรือกลับ เมืองซอกวีโพจึงมีชื่อแปลว่าท่าหวนสู่ตะวันตก ที่นี่ยังมีอดีตอันเจ็บปวด เพราะชาวบ้านจำนวนมากถูกประหารเหนือน้ำตกในเหตุการณ์ 3 เมษายน มีบันไดลงไปถึงจุดที่ละอองน้ำกระเซ็นถึง แต่โปรดระวังก้อนหินมนที่อาจลื่น
  id:
    name: Air Terjun Jeongbang
    description: 'Air dari lereng selatan Hallasan jatuh lebih dari dua puluh meter dari tebing bertiang, langsung ke tepi laut. Menurut legenda, Xu Fu, utusan kaisar pertama Tiongkok yang mencari ramuan keabadian, memahat pesan di sini sebelum berlayar pulang; dari situlah nama Seogwipo, pelabuhan kembali ke barat. Tempat ini juga menyimpan duka: banyak warga dieksekusi di atas air terjun dalam Peristiwa 3 April. Tangga turun sampai ke jangkauan percikan air, tetapi batu-batu bulatnya bisa licin.'
