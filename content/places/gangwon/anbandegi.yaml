id: tour-2714439
region: gangwon
lat: 37.622628
lng: 128.739666
address: 강원특별자치도 강릉시 왕산면 안반데기길 428
importance: 2
category: nature
placeType: viewpoint
petPolicy: allowed
texts:
  ko:
    name: 안반데기
    description: 해발 1,100미터의 이 고원은 떡을 칠 때 받치는 우묵한 나무판인 안반을 닮아 이런 이름을 얻었습니다. 1965년부터 들어온 화전민들이 기계도 오르지 못하는 비탈에서 손으로 돌을 골라내며 약 200만 제곱미터의 밭을 일구었습니다. 늦여름이면 배추가 풍력발전기 아래 능선을 푸르게 덮고, 겨울에는 온통 눈밭이 됩니다. 달 없는 맑은 밤에는 은하수를 보러 오는 사람도 많습니다. 지금도 농사를 짓는 땅이니 길로만 다녀 주시기 바랍니다.
  en:
    name: Anbandegi Highlands
    description: At 1,100 metres, this hollow plateau is named after the wooden board on which rice cakes are pounded. Settlers began clearing it in 1965, pulling stones by hand from slopes too steep for machines, until they had made about two hundred hectares of fields. In late summer, cabbages turn the ridges green beneath the wind turbines; in winter, snow covers everything. On clear, moonless nights people drive up to see the Milky Way. These are working farms, so please keep to the lanes.
  ja:
    name: アンバンデギ
    description: 標高1,100メートルのこの高原は、餅をつくときに使うくぼんだ木の台、アンバンに似ていることから名づけられました。1965年から入植した人々が、機械も入れない斜面で石を手で取り除き、約200ヘクタールの畑を開きました。晩夏には白菜が風車の下の尾根を緑に染め、冬は一面の雪原になります。月のない晴れた夜には、天の川を見に来る人も少なくありません。今も耕作中の畑ですので、道から外れないようにしてください。
  zh-Hans:
    name: 安盘德基高原
    description: 这片海拔1100米的高原中间微凹，形似打年糕用的木案板，因而得名。从1965年起，垦荒者在机器上不去的陡坡上徒手捡石，开出了约两百公顷田地。夏末，白菜把风力发电机下的山脊染成一片翠绿，冬天则满眼白雪。晴朗无月的夜晚，常有人专程上山看银河。这里至今仍是农田，请只在道路上行走。
  es:
    name: Altiplano de Anbandegi
    description: 'Esta meseta cóncava, a 1100 metros, toma su nombre de la tabla donde se maja la masa de arroz. Los colonos empezaron a roturarla en 1965 y sacaron a mano las piedras de laderas imposibles para las máquinas, hasta abrir unas doscientas hectáreas de cultivo. A finales del verano, las coles tiñen de verde las lomas bajo los aerogeneradores; en invierno, la nieve lo cubre todo. En noches despejadas y sin luna, muchos suben a ver la Vía Láctea. Los campos siguen en uso: no salga de los caminos.'
  pt:
    name: Planalto de Anbandegi
    description: A 1.100 metros, este planalto côncavo leva o nome da tábua em que se soca a massa de arroz. Os colonos começaram a desbravá-lo em 1965, tirando à mão as pedras de encostas íngremes demais para máquinas, até abrir cerca de duzentos hectares de lavoura. No fim do verão, as couves-chinesas pintam de verde os morros sob as turbinas eólicas; no inverno, a neve cobre tudo. Em noites limpas e sem lua, muita gente sobe para ver a Via Láctea. As plantações seguem ativas, então fique nos caminhos.
  vi:
    name: Cao nguyên Anbandegi
    description: Ở độ cao 1.100 mét, cao nguyên lòng chảo này mang tên tấm ván gỗ dùng để giã bánh gạo. Từ năm 1965, dân khai hoang nhặt từng hòn đá trên những sườn dốc máy móc không lên nổi, mở ra khoảng hai trăm hécta nương rẫy. Cuối hè, cải thảo phủ xanh các triền núi dưới chân tuabin gió, còn mùa đông tất cả chìm trong tuyết. Những đêm quang mây không trăng, nhiều người lên đây ngắm dải Ngân Hà. Ruộng vẫn đang canh tác, xin chỉ đi trên lối có sẵn.
  th:
    name: ที่ราบสูงอันบันเดกี
    description: ที่ราบสูงทรงแอ่งบนความสูง 1,100 เมตรนี้ได้ชื่อจากแผ่นไม้ที่ใช้รองตำแป้งต็อก ผู้บุกเบิกเริ่มแผ้วถางเมื่อ ค.ศ. 1965 โดยเก็บหินด้วยมือบนลาดเขาที่เครื่องจักรขึ้นไม่ได้ จนได้ไร่ราวสองร้อยเฮกตาร์ ปลายฤดูร้อนผักกาดขาวจะคลุมสันเขาใต้กังหันลมจนเขียวไปทั่ว ส่วนฤดูหนาวมีแต่หิมะ คืนฟ้าใสไร้แสงจันทร์มักมีคนขึ้นมาชมทางช้างเผือก ที่นี่ยังเป็นพื้นที่เพาะปลูก โปรดเดินเฉพาะบนทาง
  id:
    name: Dataran Tinggi Anbandegi
    description: Dataran cekung di ketinggian 1.100 meter ini dinamai menurut papan kayu untuk menumbuk kue beras. Para perintis mulai membukanya pada 1965, mencungkil batu dengan tangan di lereng yang terlalu curam bagi mesin, hingga terbentuk sekitar dua ratus hektare ladang. Pada akhir musim panas, sawi putih menghijaukan punggung bukit di bawah turbin angin; pada musim dingin, semuanya tertutup salju. Saat malam cerah tanpa bulan, orang datang melihat Bima Sakti. Ladang ini masih digarap, jadi tetaplah di jalan.
