id: tour-127642
region: seoul
lat: 37.577651
lng: 126.990231
address: 서울특별시 종로구 율곡로 99
importance: 3
category: history
placeType: palace
designation: historic-site
era: joseon
worldHeritageId: 816
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 창덕궁
    description: 정문에서 정전으로 가는 길이 두 번 꺾이는 것을 눈여겨보십시오. 창덕궁은 곧은 축 대신 산자락의 생김새를 따랐고, 그 조화로 1997년 세계유산이 되었습니다. 1405년 이궁으로 지었지만 약 270년 동안 왕들이 주로 머물며 나라를 다스린 곳입니다. 단청을 하지 않은 낙선재에는 광복 뒤에도 마지막 황실 가족이 살았습니다. 전각 뒤 후원에는 숲이 우거진 네 골짜기마다 연못과 정자가 숨어 있어, 왕들이 시를 짓고 낚시를 하고 활을 쏘았습니다.
  en:
    name: Changdeokgung Palace
    description: Notice how the path turns twice between the main gate and the throne hall. Changdeokgung follows the hillside instead of a straight axis, a harmony that earned it World Heritage status in 1997. Built in 1405 as a secondary palace, it became the main royal seat for some 270 years. The last members of the imperial family lived in unpainted Nakseonjae even after liberation. Behind the halls, the Secret Garden hides ponds and pavilions in four wooded valleys, where kings wrote poems, fished and practised archery.
  ja:
    name: 昌徳宮
    description: 正門から正殿までの道が二度折れ曲がることに注目してください。昌徳宮は直線の軸ではなく山裾の地形に沿って造られ、その調和が評価されて1997年に世界遺産となりました。1405年に離宮として建てられましたが、約270年にわたり王の主な居所でした。彩色のない楽善斎には、解放後も最後の皇族が暮らしました。殿閣の奥の後苑では、緑深い四つの谷に池と東屋が隠れており、王たちは詩を詠み、釣りをし、弓を引きました。
  zh-Hans:
    name: 昌德宫
    description: 请留意，从正门到正殿的路要转两个弯。昌德宫不求笔直的中轴，而是顺着山势布局，这份和谐使它在1997年列入世界遗产。它于1405年作为离宫兴建，后来却有约270年是国王的主要居所。光复之后，最后的皇室成员仍住在不施彩绘的乐善斋。殿阁背后是后苑，四条林木茂密的山谷里藏着池塘与亭台，历代国王曾在那里赋诗、垂钓、习射。
  es:
    name: Palacio Changdeokgung
    description: Fíjese en que el camino gira dos veces entre la puerta principal y el salón del trono. Changdeokgung sigue la ladera en lugar de un eje recto, armonía que lo hizo Patrimonio Mundial en 1997. Construido en 1405 como palacio secundario, fue la sede real principal durante unos 270 años. Los últimos miembros de la familia imperial vivieron en Nakseonjae, de madera sin pintar, incluso tras la liberación. Detrás, el Jardín Secreto esconde estanques y pabellones en cuatro valles boscosos, donde los reyes componían poemas, pescaban y tiraban con arco.
  pt:
    name: Palácio Changdeokgung
    description: Repare que o caminho dobra duas vezes entre o portão principal e o salão do trono. Changdeokgung acompanha a encosta em vez de um eixo reto, harmonia que o tornou Patrimônio Mundial em 1997. Construído em 1405 como palácio secundário, foi a principal sede real por cerca de 270 anos. Os últimos membros da família imperial viveram no Nakseonjae, de madeira sem pintura, mesmo após a libertação. Atrás dos salões, o Jardim Secreto esconde lagos e pavilhões em quatro vales arborizados, onde os reis compunham poemas, pescavam e praticavam arco e flecha.
  vi:
    name: Cung điện Changdeokgung
    description: Hãy để ý lối đi từ cổng chính vào chính điện rẽ tới hai lần. Changdeokgung nương theo sườn đồi thay vì một trục thẳng, và sự hài hòa ấy đưa cung thành Di sản Thế giới năm 1997. Xây năm 1405 làm cung phụ, nơi đây lại là chỗ ở chính của các vua suốt khoảng 270 năm. Sau ngày giải phóng, những thành viên hoàng tộc cuối cùng vẫn sống tại khu Nakseonjae để gỗ mộc. Phía sau các điện, Hậu uyển giấu hồ nước và đình tạ trong bốn thung lũng rợp cây, nơi vua làm thơ, câu cá và tập bắn cung.
  th:
    name: พระราชวังชางด็อกกุง
    description: ลองสังเกตว่าทางเดินจากประตูใหญ่ไปท้องพระโรงหักเลี้ยวถึงสองครั้ง ชางด็อกกุงวางผังตามไหล่เขาแทนที่จะยึดแกนตรง ความกลมกลืนนี้ทำให้ได้เป็นมรดกโลกใน ค.ศ. 1997 วังสร้างขึ้นใน ค.ศ. 1405 เพื่อเป็นวังรอง แต่กลายเป็นที่ประทับหลักราว 270 ปี แม้หลังได้รับเอกราช เชื้อพระวงศ์รุ่นสุดท้ายก็ยังประทับที่ตำหนักนักซอนแจซึ่งไม่ทาสี ด้านหลังหมู่ตำหนักคือสวนลับ ที่ซ่อนสระน้ำและศาลาไว้ในหุบเขาร่มครึ้มสี่แห่ง กษัตริย์เคยทรงแต่งกวี ตกปลา และซ้อมธนูที่นั่น
  id:
    name: Istana Changdeokgung
    description: Perhatikan jalan yang berbelok dua kali antara gerbang utama dan balai takhta. Changdeokgung mengikuti lereng bukit, bukan sumbu lurus, dan keselarasan itu menjadikannya Warisan Dunia pada 1997. Dibangun pada 1405 sebagai istana kedua, tempat ini menjadi kediaman utama raja selama sekitar 270 tahun. Anggota terakhir keluarga kekaisaran tinggal di Nakseonjae yang tak bercat, bahkan setelah kemerdekaan. Di belakangnya, Taman Rahasia menyembunyikan kolam dan paviliun di empat lembah berhutan, tempat para raja menulis puisi, memancing, dan berlatih memanah.
