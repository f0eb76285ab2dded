id: tour-125913
region: chungbuk
lat: 37.000295
lng: 128.344801
address: 충청북도 단양군 매포읍 삼봉로 644
importance: 3
category: nature
placeType: river
designation: scenic-site
isTop100: true
texts:
  ko:
    name: 도담삼봉
    description: 남한강 한가운데 솟은 세 봉우리는 둘레의 석회암이 물에 녹고 깎여 나간 뒤에 남은 바위입니다. 단양팔경 가운데 으뜸으로 꼽혀 이황은 시를 짓고 김홍도는 그림을 남겼습니다. 조선의 기틀을 세운 정도전이 삼봉이라는 호를 여기서 따왔다는 이야기도 전합니다. 정자가 있는 가운데 봉우리는 남편, 양옆은 아내와 첩이라고 하니, 어느 쪽이 토라져 돌아앉았는지 살펴보시기 바랍니다. 물안개가 오르는 새벽이 특히 아름답습니다.
  en:
    name: Dodamsambong Peaks
    description: These three peaks in the Namhangang River are what remained when water wore away the surrounding limestone. Ranked first among Danyang's eight classic views, they inspired verse by the scholar Yi Hwang and a painting by Kim Hong-do. Jeong Do-jeon, architect of the Joseon state, is said to have taken his pen name from them. Folklore calls the rock with the pavilion a husband, flanked by wife and concubine; see which one has turned her back. They are loveliest in the mist at dawn.
  ja:
    name: 島潭三峰
    description: 南漢江の中ほどにそびえる三つの峰は、まわりの石灰岩が水に削られたあとに残った岩です。丹陽八景の筆頭とされ、儒学者の李滉は詩を、画家の金弘道は絵を残しました。朝鮮王朝の礎を築いた鄭道伝が、三峰という号をここから取ったとも伝えられます。あずまやのある中央の岩は夫、両脇は妻と側室だといいますから、どちらがすねて背を向けているか見てみてください。川霧の立つ明け方はとりわけ美しい眺めです。
  zh-Hans:
    name: 岛潭三峰
    description: 南汉江中的这三座石峰，是周围的石灰岩被流水侵蚀后留下来的。它们位居丹阳八景之首，儒学家李滉为之赋诗，画家金弘道为之作画。相传奠定朝鲜王朝基业的郑道传，其号三峰也取自这里。民间说中间建有亭子的是丈夫，两旁是妻与妾，不妨看看哪一位正赌气背过身去。江雾升起的黎明时分，景色最美。
  es:
    name: Peñas de Dodamsambong
    description: Estas tres peñas del río Namhangang son lo que quedó cuando el agua desgastó la caliza de alrededor. Primeras entre las ocho vistas clásicas de Danyang, inspiraron versos al sabio Yi Hwang y una pintura a Kim Hong-do. Se dice que Jeong Do-jeon, artífice del Estado de Joseon, tomó de ellas su seudónimo. La tradición ve en la roca del pabellón a un marido entre su esposa y su concubina; fíjese en cuál le da la espalda. Lucen más que nunca con la bruma del amanecer.
  pt:
    name: Rochedos de Dodamsambong
    description: Estes três rochedos no rio Namhangang são o que restou quando a água desgastou o calcário ao redor. Primeiros entre as oito vistas clássicas de Danyang, inspiraram versos do sábio Yi Hwang e uma pintura de Kim Hong-do. Conta-se que Jeong Do-jeon, idealizador do Estado de Joseon, tirou deles seu pseudônimo. O folclore vê na rocha do pavilhão um marido entre a esposa e a concubina; repare em qual delas lhe dá as costas. Ficam ainda mais bonitos na névoa do amanhecer.
  vi:
    name: Ba đỉnh Dodamsambong
    description: Ba mỏm đá giữa sông Namhangang là phần còn lại sau khi nước bào mòn lớp đá vôi xung quanh. Đứng đầu tám cảnh đẹp của Danyang, nơi đây đã đi vào thơ của học giả Yi Hwang và tranh của Kim Hong-do. Tương truyền Jeong Do-jeon, người đặt nền móng nhà nước Joseon, lấy bút hiệu từ đây. Dân gian gọi mỏm giữa có mái đình là người chồng, hai bên là vợ cả và vợ lẽ; hãy xem ai đang dỗi quay lưng. Cảnh đẹp nhất vào lúc rạng đông mờ sương.
  th:
    name: ยอดหินโทดัมซัมบง
    description: ยอดหินสามยอดกลางแม่น้ำนัมฮันกังคือส่วนที่เหลืออยู่หลังสายน้ำกัดเซาะหินปูนโดยรอบ ที่นี่เป็นอันดับหนึ่งในแปดทิวทัศน์ของทันยัง ปราชญ์อีฮวังเคยแต่งกลอนชม และคิมฮงโดเคยวาดภาพไว้ เล่ากันว่าช็องโดจอนผู้วางรากฐานโชซอนก็ได้นามปากกาจากที่นี่ ชาวบ้านว่ายอดกลางที่มีศาลาคือสามี ขนาบด้วยภรรยาหลวงและภรรยาน้อย ลองดูว่าฝ่ายใดงอนหันหลังให้ ทิวทัศน์งามที่สุดยามรุ่งสางที่มีหมอกลอยเหนือน้ำ
  id:
    name: Tiga Puncak Dodamsambong
    description: Tiga puncak di tengah Sungai Namhangang ini tersisa setelah air mengikis batu kapur di sekelilingnya. Sebagai yang utama dari delapan pemandangan Danyang, tempat ini mengilhami syair cendekiawan Yi Hwang dan lukisan Kim Hong-do. Jeong Do-jeon, perancang negara Joseon, konon mengambil nama penanya dari sini. Cerita rakyat menyebut batu berpaviliun sebagai suami yang diapit istri dan selir; perhatikan siapa yang merajuk membelakanginya. Pemandangannya paling indah dalam kabut fajar.
