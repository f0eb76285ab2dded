id: tour-125894
region: chungnam
lat: 36.557452
lng: 127.011615
address: 충청남도 공주시 사곡면 마곡사로 966
importance: 3
category: history
placeType: temple
designation: provincial-heritage
era: three-kingdoms
worldHeritageId: 1562
texts:
  ko:
    name: 마곡사
    description: 굽이치는 개울이 절을 둘로 나누어, 남쪽은 수행하는 곳이고 다리 건너 북쪽은 예불하는 곳입니다. 640년 자장이 세웠다고 전하며, 골이 깊어 예부터 난리를 피할 땅으로 꼽혔습니다. 훗날 독립운동을 이끈 김구도 젊은 시절 이곳에 숨어 승려로 지냈습니다. 마당의 오층석탑 꼭대기를 올려다보시기 바랍니다. 티베트 불탑을 닮은 청동 장식은 원나라와 교류한 흔적입니다. 그 뒤로 두 불전의 지붕이 층층이 겹치며, 신록이 돋는 봄에 특히 아름답습니다.
  en:
    name: Magoksa Temple
    description: 'A winding stream divides this monastery, with meditation to the south and worship across the bridge to the north. The monk Jajang is said to have founded it in 640, in a valley long counted as a refuge from war. Kim Gu, later a leader of the independence movement, hid here as a young monk. Look up at the five-storey pagoda: its bronze crown, shaped like a Tibetan stupa, recalls contact with Yuan China. Two main halls rise behind it, finest amid the fresh leaves of spring.'
  ja:
    name: 麻谷寺
    description: 曲がりくねる小川が境内を二つに分け、南は修行の場、橋を渡った北は礼拝の場になっています。640年に慈蔵が開いたと伝えられ、谷が深いため昔から戦乱を避けられる地とされてきました。のちに独立運動を率いた金九も、若いころここに身を隠して僧として暮らしました。庭の五層石塔の頂を見上げてください。チベットの仏塔に似た青銅の飾りは、元との交流の名残です。その後ろには二つの仏殿の屋根が重なり、新緑の春は格別です。
  zh-Hans:
    name: 麻谷寺
    description: 一条蜿蜒的溪流把寺院分成两半，南边是修行之所，过桥的北边是礼佛之地。相传此寺由慈藏法师创建于640年，因山谷幽深，自古被视为躲避战乱的福地。后来领导独立运动的金九，年轻时也曾藏身于此出家为僧。请抬头看院中五层石塔的顶端，那件形似藏式佛塔的青铜塔刹，是与元朝交流的见证。塔后两座佛殿的屋顶层层相叠，在春天的新绿中尤其动人。
  es:
    name: Templo Magoksa
    description: 'Un arroyo sinuoso divide este monasterio: al sur se medita y al norte, tras el puente, se rinde culto. Se dice que lo fundó el monje Jajang en 640, en un valle tenido desde antiguo por refugio contra las guerras. Kim Gu, futuro líder independentista, se ocultó aquí de joven como monje. Mire lo alto de la pagoda de cinco pisos: su remate de bronce, parecido a una estupa tibetana, recuerda los contactos con la China Yuan. Detrás se escalonan dos salas principales, más bellas aún entre el verdor primaveral.'
  pt:
    name: Templo Magoksa
    description: 'Um riacho sinuoso divide este mosteiro: ao sul se medita e ao norte, depois da ponte, se presta culto. Conta-se que o monge Jajang o fundou em 640, em um vale há muito considerado refúgio contra guerras. Kim Gu, futuro líder da independência, escondeu-se aqui como monge na juventude. Olhe para o alto do pagode de cinco andares: o remate de bronze, parecido com uma estupa tibetana, lembra os contatos com a China Yuan. Atrás se erguem dois salões principais, ainda mais bonitos entre as folhas novas da primavera.'
  vi:
    name: Chùa Magoksa
    description: 'Dòng suối uốn khúc chia chùa làm hai: phía nam để tu thiền, phía bắc bên kia cầu để lễ Phật. Tương truyền sư Jajang lập chùa năm 640, trong thung lũng từ xưa được coi là chốn lánh nạn binh đao. Kim Gu, sau này lãnh đạo phong trào độc lập, thời trẻ từng ẩn mình đi tu ở đây. Hãy ngước nhìn tháp năm tầng: chóp đồng giống bảo tháp Tây Tạng là dấu tích giao lưu với nhà Nguyên. Phía sau, mái hai điện Phật xếp lớp lên nhau, đẹp nhất giữa lá non mùa xuân.'
  th:
    name: วัดมากกซา
    description: ลำธารคดเคี้ยวแบ่งวัดนี้เป็นสองส่วน ฝั่งใต้ใช้ปฏิบัติธรรม ส่วนฝั่งเหนือเมื่อข้ามสะพานไปใช้ไหว้พระ เล่ากันว่าพระชาจังสร้างวัดใน ค.ศ. 640 กลางหุบเขาที่ถือกันมานานว่าพ้นภัยสงคราม คิมกูซึ่งต่อมาเป็นผู้นำขบวนการเอกราชก็เคยมาบวชซ่อนตัวที่นี่ในวัยหนุ่ม ลองเงยดูยอดเจดีย์ห้าชั้น เครื่องยอดสำริดทรงสถูปทิเบตเป็นร่องรอยการติดต่อกับราชวงศ์หยวน ด้านหลังมีวิหารสองหลังซ้อนลดหลั่นกัน งามเป็นพิเศษท่ามกลางใบอ่อนในฤดูใบไม้ผลิ
  id:
    name: Kuil Magoksa
    description: 'Sungai kecil yang berkelok membelah biara ini: sisi selatan untuk meditasi, sisi utara di seberang jembatan untuk sembahyang. Biksu Jajang konon mendirikannya pada 640, di lembah yang sejak dulu dianggap aman dari perang. Kim Gu, kelak pemimpin gerakan kemerdekaan, semasa muda bersembunyi di sini sebagai biksu. Tengoklah puncak pagoda lima tingkat: mahkota perunggunya yang mirip stupa Tibet menandai hubungan dengan Dinasti Yuan. Dua aula utama bersusun di belakangnya, paling indah di tengah daun muda musim semi.'
