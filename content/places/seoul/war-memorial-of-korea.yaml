id: tour-130431
region: seoul
lat: 37.537327
lng: 126.978439
address: 서울특별시 용산구 이태원로 29
importance: 3
category: history
placeType: museum
era: modern
closedWeekdays: [monday]
texts:
  ko:
    name: 전쟁기념관
    description: 전시실에 들어가기 전에 양쪽 회랑을 먼저 걸어 보십시오. 검은 비석을 가득 채운 것은 전사한 국군과 유엔군의 이름으로, 그 수가 20만을 넘습니다. 1994년 옛 육군본부 자리에 문을 연 기념관은 고대부터의 전쟁사를 다루며, 그 중심은 1950년의 발발에서 1953년의 정전에 이르는 한국전쟁입니다. 야외에는 전차와 항공기가 늘어서 있습니다. 갈라진 돔 위에서 두 병사가 끌어안은 형제의 상은 남과 북의 군인으로 전장에서 만난 형제를 표현한 것입니다.
  en:
    name: War Memorial of Korea
    description: 'Before entering, walk along the galleries on either side, where black tablets carry the names of some two hundred thousand fallen Korean and United Nations troops. Opened in 1994 on the former army headquarters site, the museum covers warfare since ancient times, but its heart is the Korean War, from the outbreak in 1950 to the 1953 armistice. Tanks and aircraft stand outside. Find the two soldiers embracing on a cracked dome: they are brothers who met in battle, one fighting for each Korea.'
  ja:
    name: 戦争記念館
    description: 展示室に入る前に、両側の回廊を歩いてみてください。黒い銘碑に、韓国軍と国連軍の戦死者約20万人の名が刻まれています。1994年に陸軍本部の跡地に開館し、古代からの戦争史を扱いますが、中心は1950年の開戦から1953年の休戦に至る朝鮮戦争です。屋外には戦車や航空機が並びます。ひび割れたドームの上で二人の兵士が抱き合う像は、南と北の兵士として戦場で再会した兄弟を表しています。
  zh-Hans:
    name: 战争纪念馆
    description: 进入展厅之前，请先走一走两侧的回廊，黑色的名碑上刻着约二十万名韩国军队和联合国军阵亡者的姓名。纪念馆于1994年在陆军本部旧址开馆，介绍自古以来的战争史，核心则是从1950年爆发到1953年停战的朝鲜战争。室外陈列着坦克和飞机。请找一找在开裂的穹顶上相拥的两名士兵，他们是分属南北两军、在战场上重逢的亲兄弟。
  es:
    name: Memorial de la Guerra de Corea
    description: 'Antes de entrar, recorra las galerías laterales, donde unas placas negras recogen los nombres de unos doscientos mil caídos coreanos y de las Naciones Unidas. Abierto en 1994 en la antigua sede del ejército, el museo repasa la historia militar desde la Antigüedad, pero su núcleo es la guerra de Corea, del estallido en 1950 al armisticio de 1953. Fuera hay tanques y aviones. Busque a los dos soldados abrazados sobre una cúpula agrietada: son hermanos que se encontraron en combate, cada uno luchando por una Corea.'
  pt:
    name: Memorial da Guerra da Coreia
    description: 'Antes de entrar, percorra as galerias laterais, onde placas negras trazem os nomes de cerca de duzentos mil mortos das tropas coreanas e das Nações Unidas. Aberto em 1994 no antigo quartel-general do exército, o museu aborda a história militar desde a Antiguidade, mas seu núcleo é a Guerra da Coreia, do início em 1950 ao armistício de 1953. Do lado de fora há tanques e aviões. Procure os dois soldados abraçados sobre uma cúpula rachada: são irmãos que se encontraram em combate, cada um lutando por uma Coreia.'
  vi:
    name: Bảo tàng Tưởng niệm Chiến tranh
    description: 'Trước khi vào, hãy đi dọc hai dãy hành lang, nơi những tấm bia đen khắc tên khoảng hai trăm nghìn binh sĩ Hàn Quốc và Liên Hợp Quốc tử trận. Mở cửa năm 1994 trên nền bộ tư lệnh lục quân cũ, bảo tàng giới thiệu lịch sử chiến tranh từ thời cổ, nhưng trọng tâm là Chiến tranh Triều Tiên, từ lúc bùng nổ năm 1950 đến đình chiến năm 1953. Ngoài trời có xe tăng và máy bay. Hãy tìm tượng hai người lính ôm nhau trên mái vòm nứt đôi: họ là anh em ở hai chiến tuyến gặp lại giữa chiến trường.'
  th:
    name: อนุสรณ์สถานสงครามแห่งเกาหลี
    description: ก่อนเข้าชม ลองเดินตามระเบียงทั้งสองข้าง แผ่นจารึกสีดำสลักชื่อทหารเกาหลีและสหประชาชาติที่เสียชีวิตราวสองแสนนาย พิพิธภัณฑ์เปิดใน ค.ศ. 1994 บนที่ตั้งเดิมของกองบัญชาการทหารบก เล่าประวัติสงครามตั้งแต่สมัยโบราณ แต่หัวใจคือสงครามเกาหลี นับจากปะทุใน ค.ศ. 1950 จนสงบศึกใน ค.ศ. 1953 ด้านนอกมีรถถังและเครื่องบิน ลองมองหารูปทหารสองนายกอดกันบนโดมที่แตกร้าว ทั้งคู่คือพี่น้องที่รบอยู่คนละฝ่ายและมาพบกันกลางสมรภูมิ
  id:
    name: Memorial Perang Korea
    description: 'Sebelum masuk, susuri selasar di kedua sisi, tempat prasasti hitam memuat nama sekitar dua ratus ribu prajurit Korea dan Perserikatan Bangsa-Bangsa yang gugur. Dibuka pada 1994 di bekas markas angkatan darat, museum ini mengulas peperangan sejak zaman kuno, tetapi intinya adalah Perang Korea, dari pecahnya pada 1950 hingga gencatan senjata 1953. Tank dan pesawat berjajar di luar. Carilah patung dua prajurit yang berpelukan di atas kubah retak: mereka kakak beradik dari dua pihak yang bertemu di medan tempur.'
