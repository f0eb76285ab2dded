id: tour-3576410
region: busan
lat: 35.098598
lng: 129.032711
address: 부산광역시 중구 광복로 72-1
importance: 3
startDate: '2026-12-04'
endDate: '2027-01-31'
texts:
  ko:
    name: 광복로 겨울빛 트리축제
    description: 부산 원도심의 쇼핑 거리인 광복로가 겨울이면 트리와 불빛으로 뒤덮입니다. 카운트다운 점등식으로 막을 올린 뒤에는 지역 음악가들의 거리 공연이 이어지고, 시민이 직접 트리에 불을 켜는 행사도 열립니다. 자갈치시장과 국제시장이 걸어갈 만한 거리에 있어 저녁을 먹고 산책하기에 알맞습니다.
  en:
    name: Gwangbok-ro Winter Light Tree Festival
    description: Gwangbok-ro, the shopping street of old downtown Busan, spends the winter covered in illuminated trees and strings of lights. A countdown opens the season, then local musicians play along the pavement and members of the public take turns switching on the tree. Jagalchi and Gukje markets are within walking distance, making this an easy stroll after dinner.
  ja:
    name: 光復路冬の光ツリー祭り
    description: 釜山の旧市街のショッピング通り、光復路は、冬になるとツリーとイルミネーションに包まれます。カウントダウンの点灯式で幕を開けたあとは地元ミュージシャンの路上ライブが続き、市民が自らツリーをともす催しもあります。チャガルチ市場や国際市場から歩ける距離で、夕食後の散歩にぴったりです。
  zh-Hans:
    name: 光复路冬季灯树节
    description: 每到冬天，釜山老城区的购物街光复路便缀满灯树和彩灯。活动以倒数点灯仪式开场，随后有本地音乐人在街头演出，市民也有机会亲手点亮灯树。札嘎其市场和国际市场都在步行范围内，很适合晚饭后过来散步。
  es:
    name: Festival de Árboles de Luz de Gwangbok-ro
    description: Gwangbok-ro, la calle comercial del viejo centro de Busan, pasa el invierno cubierta de árboles iluminados y guirnaldas de luces. Una cuenta atrás abre la temporada; después tocan músicos locales en las aceras y el público se turna para encender el árbol. Los mercados Jagalchi y Gukje quedan a pocos pasos, así que es un buen paseo tras la cena.
  pt:
    name: Festival das Árvores de Luz de Gwangbok-ro
    description: Gwangbok-ro, a rua comercial do centro antigo de Busan, passa o inverno coberta de árvores iluminadas e cordões de luzes. Uma contagem regressiva abre a temporada; depois, músicos locais tocam nas calçadas e o público se reveza para acender a árvore. Os mercados Jagalchi e Gukje ficam a poucos passos, o que rende um bom passeio após o jantar.
  vi:
    name: Lễ hội cây ánh sáng mùa đông Gwangbok-ro
    description: Mỗi mùa đông, phố mua sắm Gwangbok-ro ở khu trung tâm cũ của Busan lại rực rỡ cây thông và dây đèn. Sau màn đếm ngược thắp sáng khai mạc, các nhạc công địa phương biểu diễn bên đường và người dân được tự tay bật đèn cây thông. Chợ Jagalchi và chợ Gukje chỉ cách một quãng đi bộ, rất tiện dạo chơi sau bữa tối.
  th:
    name: เทศกาลต้นไม้ประดับไฟถนนควังบกโร
    description: ทุกฤดูหนาว ถนนควังบกโรซึ่งเป็นย่านจับจ่ายในเมืองเก่าปูซานจะเต็มไปด้วยต้นคริสต์มาสและไฟประดับ งานเปิดฉากด้วยการนับถอยหลังเปิดไฟ จากนั้นมีนักดนตรีท้องถิ่นมาเล่นริมทาง และประชาชนได้ผลัดกันเปิดไฟต้นไม้ด้วยตนเอง ตลาดชากัลชีและตลาดกุกเจอยู่ในระยะเดินถึง จึงเหมาะมาเดินเล่นหลังมื้อเย็น
  id:
    name: Festival Pohon Cahaya Gwangbok-ro
    description: Sepanjang musim dingin, Gwangbok-ro, jalan perbelanjaan di pusat kota lama Busan, dipenuhi pohon bercahaya dan untaian lampu. Acara dibuka dengan hitung mundur, lalu musisi setempat tampil di trotoar dan warga bergiliran menyalakan pohon. Pasar Jagalchi dan Pasar Gukje bisa dicapai dengan berjalan kaki, sehingga tempat ini pas untuk berjalan santai seusai makan malam.
