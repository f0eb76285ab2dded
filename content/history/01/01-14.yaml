- id: 1987-park-jong-chul-dies
  year: 1987
  calendar: gregorian
  placeIds: [tour-2775505, tour-126804]
  source:
    dataset: kowiki-article
    reference: 박종철 고문치사 사건
  texts:
    ko:
      title: 박종철의 죽음
      summary: 대학생 박종철이 경찰 조사 중 고문으로 숨졌고, 그의 죽음은 6월 민주 항쟁의 불씨가 되었습니다. 그해 5월 사제들이 명동성당에서 사건의 은폐와 조작을 폭로했습니다.
    en:
      title: The death of Park Jong-chul
      summary: Student activist Park Jong-chul died under torture during police questioning, and his death became the spark for the June Democracy Movement. That May, Catholic priests exposed the official cover-up in a statement read at Myeongdong Cathedral.
    ja:
      title: 朴鍾哲の死
      summary: 大学生の朴鍾哲が警察の取り調べ中に拷問で亡くなり、その死は6月民主抗争の火種となりました。同年5月、司祭たちが明洞聖堂で声明を読み上げ、当局による隠蔽を告発しました。
    zh-Hans:
      title: 朴钟哲之死
      summary: 大学生朴钟哲在警方审讯中遭刑讯致死，他的死成为六月民主抗争的导火索。同年五月，神父们在明洞圣堂宣读声明，揭露了当局掩盖真相的行为。
    es:
      title: La muerte de Park Jong-chul
      summary: El estudiante Park Jong-chul murió torturado en un interrogatorio policial, y su muerte encendió el Movimiento Democrático de Junio. En mayo, unos sacerdotes católicos denunciaron el encubrimiento oficial en un comunicado leído en la Catedral de Myeongdong.
    pt:
      title: A morte de Park Jong-chul
      summary: O estudante Park Jong-chul morreu sob tortura num interrogatório policial, e sua morte foi o estopim do Movimento Democrático de Junho. Em maio, padres católicos denunciaram o acobertamento oficial num comunicado lido na Catedral de Myeongdong.
    vi:
      title: Cái chết của Park Jong-chul
      summary: Sinh viên Park Jong-chul chết vì bị tra tấn khi cảnh sát thẩm vấn, và cái chết ấy châm ngòi cho Phong trào Dân chủ Tháng Sáu. Tháng 5 năm đó, các linh mục vạch trần việc nhà chức trách che giấu sự thật tại Nhà thờ Myeongdong.
    th:
      title: การเสียชีวิตของพัคจงชอล
      summary: นักศึกษาพัคจงชอลเสียชีวิตจากการถูกทรมานระหว่างตำรวจสอบสวน และกลายเป็นชนวนของขบวนการประชาธิปไตยเดือนมิถุนายน ในเดือนพฤษภาคมปีนั้น คณะบาทหลวงได้เปิดโปงการปกปิดของทางการที่อาสนวิหารมยองดง
    id:
      title: Kematian Park Jong-chul
      summary: Mahasiswa Park Jong-chul tewas disiksa dalam pemeriksaan polisi, dan kematiannya menyulut Gerakan Demokrasi Juni. Pada Mei tahun itu, para pastor membongkar upaya aparat menutupi kasusnya lewat pernyataan yang dibacakan di Katedral Myeongdong.
- id: 2009-mireuksa-reliquary-found
  year: 2009
  calendar: gregorian
  placeIds: [tour-127977]
  source:
    dataset: kowiki-article
    reference: 익산 미륵사지 석탑
  texts:
    ko:
      title: 미륵사 사리장엄구 발견
      summary: 익산 미륵사지 석탑을 해체하던 연구진이 가운데 돌기둥에서 1370년 동안 잠들어 있던 금제 사리호와 금판을 찾아냈습니다. 이 유물은 절터 곁의 국립익산박물관에서 볼 수 있습니다.
    en:
      title: Treasure found in the Mireuksa pagoda
      summary: Researchers dismantling the stone pagoda at the Mireuksa Temple Site opened its central pillar and found a gold reliquary and an inscribed gold plate, untouched for 1,370 years. The finds are shown in the Iksan National Museum beside the ruins.
    ja:
      title: 弥勒寺の舎利荘厳具を発見
      summary: 弥勒寺址の石塔を解体していた研究者が、心柱の中から1370年間眠っていた金製の舎利壺と金の銘板を見つけました。出土品は寺跡に隣接する国立益山博物館で見られます。
    zh-Hans:
      title: 弥勒寺舍利庄严具出土
      summary: 研究人员拆解弥勒寺址石塔时，在中心石柱内发现了沉睡一千三百七十年的金舍利壶和铭文金板。这些文物陈列在遗址旁的国立益山博物馆。
    es:
      title: Un tesoro en la pagoda de Mireuksa
      summary: Al desmontar la pagoda de piedra del antiguo Templo Mireuksa, los investigadores hallaron en su pilar central un relicario y una lámina inscrita de oro, intactos durante 1370 años. Se exponen en el Museo Nacional de Iksan, junto a las ruinas.
    pt:
      title: Um tesouro no pagode de Mireuksa
      summary: Ao desmontar o pagode de pedra do antigo Templo Mireuksa, pesquisadores acharam no pilar central um relicário e uma placa gravada de ouro, intocados por 1.370 anos. As peças estão no Museu Nacional de Iksan, ao lado das ruínas.
    vi:
      title: Phát hiện báu vật trong tháp Mireuksa
      summary: Khi tháo dỡ tháp đá ở di tích Chùa Mireuksa, các nhà nghiên cứu tìm thấy trong trụ giữa một bình xá lợi và một tấm vàng khắc chữ nằm yên suốt 1.370 năm. Hiện vật được trưng bày tại Bảo tàng Quốc gia Iksan cạnh di tích.
    th:
      title: พบสมบัติในเจดีย์วัดมีรึกซา
      summary: นักวิจัยที่กำลังถอดเจดีย์หิน ณ แหล่งวัดมีรึกซาพบผอบพระธาตุทองคำและแผ่นทองจารึกในเสากลาง ซึ่งไม่มีใครแตะต้องมา 1,370 ปี โบราณวัตถุเหล่านี้จัดแสดงที่พิพิธภัณฑสถานแห่งชาติอิกซันข้างซากวัด
    id:
      title: Harta di pagoda Mireuksa ditemukan
      summary: Saat membongkar pagoda batu di Situs Kuil Mireuksa, peneliti menemukan wadah relik dan lempeng bertulis dari emas di tiang tengahnya, tak tersentuh selama 1.370 tahun. Temuan itu dipamerkan di Museum Nasional Iksan di samping situs.
