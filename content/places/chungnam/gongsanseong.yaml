id: tour-125949
region: chungnam
lat: 36.46295
lng: 127.126791
address: 충청남도 공주시 웅진로 280
importance: 3
category: history
placeType: fortress
designation: historic-site
era: baekje
worldHeritageId: 1477
isTop100: true
texts:
  ko:
    name: 공산성
    description: '475년 고구려에 한강 변의 도읍을 빼앗긴 백제는 금강이 북쪽을 막아 주는 이 언덕으로 물러났습니다. 538년 부여로 옮길 때까지 이곳에서 나라의 힘을 다시 길렀습니다. 처음에는 흙으로 쌓은 성이었고, 지금 보이는 돌벽은 대부분 조선 시대의 것입니다. 1624년에는 인조도 반란을 피해 여기에 머물렀습니다. 서문인 금서루에서 성벽에 올라 강 쪽으로 걸어 보시기 바랍니다. 가파른 비탈 아래 강물을 보면 왕들이 이곳을 택한 까닭을 알 수 있습니다.'
  en:
    name: Gongsanseong Fortress
    description: When Goguryeo seized its capital on the Han River in 475, the Baekje court retreated to this hill, shielded on the north by the Geumgang River. Here the kingdom rebuilt its strength until it moved to Buyeo in 538. The original ramparts were earth; most of the stonework dates from Joseon, whose King Injo sheltered here from a rebellion in 1624. Climb the wall at Geumseoru, the west gate, and walk toward the water. The steep drop shows why kings trusted this place.
  ja:
    name: 公山城
    description: '475年、高句麗に漢江のほとりの都を奪われた百済は、錦江が北を守るこの丘へ退きました。538年に扶余へ移るまで、ここで国力を立て直しました。もとは土の城で、今見える石垣の多くは朝鮮時代のものです。1624年には仁祖も反乱を避けてここに滞在しました。西門の錦西楼から城壁に上り、川のほうへ歩いてみてください。急な斜面の下の流れを見れば、王たちがこの地を頼った理由がわかります。'
  zh-Hans:
    name: 公山城
    description: '475年，汉江边的都城被高句丽攻占，百济王室退到这座北有锦江屏护的山丘。直到538年迁都扶余，百济都在这里休养国力。城墙最初以土筑成，今天所见的石墙大多建于朝鲜王朝时期。1624年，仁祖也曾为躲避叛乱而暂居于此。请从西门锦西楼登上城墙，朝江边走去。看到陡坡下的江水，就会明白君王们为何倚重此地。'
  es:
    name: Fortaleza Gongsanseong
    description: Cuando Goguryeo tomó su capital junto al río Han en 475, la corte de Baekje se replegó a esta colina, protegida al norte por el río Geumgang. Aquí el reino recobró fuerzas hasta trasladarse a Buyeo en 538. Las murallas originales eran de tierra; casi toda la piedra data de Joseon, cuyo rey Injo se refugió aquí de una rebelión en 1624. Suba al muro en Geumseoru, la puerta oeste, y camine hacia el agua. El fuerte desnivel explica por qué los reyes confiaron en este lugar.
  pt:
    name: Fortaleza Gongsanseong
    description: Quando Goguryeo tomou sua capital às margens do rio Han, em 475, a corte de Baekje recuou para esta colina, protegida ao norte pelo rio Geumgang. Aqui o reino recuperou as forças até se mudar para Buyeo, em 538. As muralhas originais eram de terra; quase toda a pedra data de Joseon, cujo rei Injo se abrigou aqui de uma rebelião em 1624. Suba na muralha em Geumseoru, o portão oeste, e caminhe rumo à água. A encosta íngreme mostra por que os reis confiavam neste lugar.
  vi:
    name: Thành Gongsanseong
    description: Năm 475, khi kinh đô bên sông Hán rơi vào tay Goguryeo, triều đình Baekje lui về ngọn đồi có sông Geumgang che chắn phía bắc này. Vương quốc gây dựng lại thực lực ở đây cho đến khi dời về Buyeo năm 538. Thành ban đầu đắp bằng đất, còn phần lớn tường đá có từ thời Joseon. Năm 1624, vua Injo cũng đến đây lánh một cuộc nổi loạn. Hãy lên tường thành từ cổng tây Geumseoru và đi về phía sông. Sườn dốc đứng sẽ cho thấy vì sao các vua tin cậy nơi này.
  th:
    name: ป้อมคงซันซอง
    description: เมื่อโคกูรยอยึดราชธานีริมแม่น้ำฮันได้ใน ค.ศ. 475 ราชสำนักแพ็กเจถอยมายังเนินเขาที่มีแม่น้ำคึมกังกำบังด้านเหนือแห่งนี้ และฟื้นกำลังอยู่ที่นี่จนย้ายไปพูยอใน ค.ศ. 538 กำแพงเดิมก่อด้วยดิน ส่วนกำแพงหินที่เห็นส่วนใหญ่เป็นของสมัยโชซอน พระเจ้าอินโจก็เคยเสด็จมาหลบกบฏที่นี่ใน ค.ศ. 1624 ลองขึ้นกำแพงที่ประตูตะวันตกคึมซอรูแล้วเดินไปทางแม่น้ำ ลาดเขาสูงชันจะบอกเองว่าเหตุใดเหล่ากษัตริย์จึงวางพระทัยในที่แห่งนี้
  id:
    name: Benteng Gongsanseong
    description: Ketika Goguryeo merebut ibu kotanya di tepi Sungai Han pada 475, istana Baekje mundur ke bukit ini, yang sisi utaranya dilindungi Sungai Geumgang. Di sini kerajaan memulihkan kekuatan sampai pindah ke Buyeo pada 538. Tembok aslinya terbuat dari tanah; sebagian besar susunan batunya berasal dari masa Joseon, ketika Raja Injo berlindung di sini dari pemberontakan pada 1624. Naiklah ke tembok di Geumseoru, gerbang barat, lalu berjalanlah ke arah sungai. Lereng curamnya menjelaskan mengapa para raja mengandalkan tempat ini.
