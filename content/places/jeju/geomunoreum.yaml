id: tour-636266
region: jeju
lat: 33.4547
lng: 126.7179
address: 제주특별자치도 제주시 조천읍 선교로 569-36
importance: 3
category: nature
placeType: mountain
designation: natural-monument
worldHeritageId: 1264
closedWeekdays: [tuesday]
texts:
  ko:
    name: 거문오름
    description: 숲에 덮인 이 나지막한 화산이 제주의 큰 용암동굴들을 낳았습니다. 분화구 한쪽을 허물고 나온 용암이 북동쪽 해안까지 약 13킬로미터를 흐르며 만장굴을 비롯한 동굴들을 남겼고, 이 동굴계는 2007년 세계유산이 되었습니다. 탐방로는 말굽 모양 분화구 안으로 내려갑니다. 나무뿌리가 맨바위를 움켜쥐고, 돌 틈에서는 여름에도 찬바람이 나옵니다. 제2차 세계대전 말 일본군이 판 갱도도 보입니다. 미리 예약하고 해설사와 함께 걸어야 합니다.
  en:
    name: Geomunoreum Volcanic Cone
    description: This low, wooded volcano gave birth to Jeju's great caves. Lava broke through one side of its crater and ran some thirteen kilometres to the northeast coast, leaving Manjanggul and a chain of other tubes, listed as World Heritage in 2007. The trail descends into the horseshoe-shaped crater, where roots grip bare rock and cold air breathes from cracks even in summer. You also pass tunnels dug by Japanese troops late in the Second World War. Visits are guided and must be booked ahead.
  ja:
    name: 拒文オルム
    description: 森に覆われたこの低い火山が、済州島の巨大な洞窟群を生みました。火口の一方を破った溶岩は北東の海岸まで約13キロメートル流れ、万丈窟などの洞窟を残しました。この洞窟系は2007年に世界遺産になっています。探訪路は馬蹄形の火口の中へ下ります。木の根がむき出しの岩をつかみ、岩の隙間からは夏でも冷たい風が吹き出します。第二次世界大戦末期に日本軍が掘った坑道も見られます。見学は事前予約制で、ガイドが同行します。
  zh-Hans:
    name: 拒文岳
    description: 这座林木覆盖的低矮火山，孕育了济州岛的巨大洞窟。熔岩冲破火山口的一侧，向东北海岸奔流约十三公里，留下万丈窟等一连串熔岩洞，这一洞窟群于2007年列入世界遗产。步道一路下到马蹄形的火山口内，树根紧抓着裸露的岩石，石缝里即使夏天也会透出冷风。沿途还能看到第二次世界大战末期日军挖掘的坑道。参观须提前预约，并由讲解员带领。
  es:
    name: Cono Volcánico Geomunoreum
    description: Este volcán bajo y boscoso engendró las grandes cuevas de Jeju. La lava rompió un lado del cráter y corrió unos trece kilómetros hasta la costa noreste, dejando Manjanggul y una cadena de tubos declarados Patrimonio Mundial en 2007. El sendero baja al cráter en herradura, donde las raíces se aferran a la roca desnuda y las grietas exhalan aire frío incluso en verano. También verá túneles excavados por tropas japonesas al final de la Segunda Guerra Mundial. Las visitas son guiadas y requieren reserva.
  pt:
    name: Cone Vulcânico Geomunoreum
    description: Este vulcão baixo e coberto de mata deu origem às grandes cavernas de Jeju. A lava rompeu um lado da cratera e correu uns treze quilômetros até a costa nordeste, deixando Manjanggul e uma cadeia de tubos declarados Patrimônio Mundial em 2007. A trilha desce à cratera em ferradura, onde raízes agarram a rocha nua e as fendas sopram ar frio mesmo no verão. Você também passa por túneis cavados por tropas japonesas no fim da Segunda Guerra Mundial. As visitas são guiadas e exigem reserva.
  vi:
    name: Núi lửa Geomunoreum
    description: Ngọn núi lửa thấp phủ rừng này đã sinh ra những hang động lớn của Jeju. Dung nham phá vỡ một bên miệng núi rồi chảy khoảng mười ba kilômét ra bờ đông bắc, để lại Manjanggul cùng một chuỗi hang được công nhận Di sản Thế giới năm 2007. Đường mòn đi xuống lòng miệng núi hình móng ngựa, nơi rễ cây bám vào đá trần và khe đá phả hơi lạnh cả giữa mùa hè. Bạn còn đi qua các hầm do quân Nhật đào cuối Thế chiến thứ hai. Khách phải đặt trước và đi cùng hướng dẫn viên.
  th:
    name: ภูเขาไฟคอมุนออรึม
    description: ภูเขาไฟเตี้ยที่ปกคลุมด้วยป่าลูกนี้ให้กำเนิดถ้ำใหญ่ของเชจู ลาวาทะลักผ่านขอบปล่องด้านหนึ่งแล้วไหลราวสิบสามกิโลเมตรไปถึงชายฝั่งตะวันออกเฉียงเหนือ ทิ้งถ้ำมันจังกุลและถ้ำอื่นไว้เป็นแนว ซึ่งได้เป็นมรดกโลกใน ค.ศ. 2007 เส้นทางจะลงสู่ปล่องรูปเกือกม้า ที่ซึ่งรากไม้เกาะหินเปลือยและมีลมเย็นพัดจากซอกหินแม้ในฤดูร้อน ระหว่างทางยังมีอุโมงค์ที่ทหารญี่ปุ่นขุดช่วงปลายสงครามโลกครั้งที่สอง การเข้าชมต้องจองล่วงหน้าและเดินกับผู้นำชม
  id:
    name: Kerucut Vulkanik Geomunoreum
    description: Gunung api rendah berhutan ini melahirkan gua-gua besar Jeju. Lava menjebol satu sisi kawahnya dan mengalir sekitar tiga belas kilometer ke pantai timur laut, meninggalkan Manjanggul dan rangkaian gua lain yang menjadi Warisan Dunia pada 2007. Jalurnya turun ke kawah berbentuk tapal kuda, tempat akar mencengkeram batu telanjang dan celah-celah mengembuskan udara dingin bahkan pada musim panas. Anda juga melewati terowongan galian tentara Jepang dari akhir Perang Dunia Kedua. Kunjungan harus dipesan dahulu dan didampingi pemandu.
