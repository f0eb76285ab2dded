- id: 1920-battle-of-bongodong
  year: 1920
  calendar: gregorian
  placeIds: [tour-3074323, tour-129790]
  source:
    dataset: kowiki-article
    reference: 봉오동 전투
  texts:
    ko:
      title: 봉오동 전투
      summary: 홍범도 등이 이끄는 독립군 연합 부대가 두만강을 건너온 일본군을 만주의 봉오동 골짜기로 유인해 물리쳤습니다. 카자흐스탄에서 생을 마친 홍범도의 유해는 2021년 국립대전현충원에 안장되었습니다.
    en:
      title: The Battle of Bongodong
      summary: Korean independence fighters under Hong Beom-do and other commanders lured a pursuing Japanese force into a valley in Manchuria and drove it back. Hong died in Kazakhstan, and in 2021 his remains were brought to Daejeon National Cemetery.
    ja:
      title: 鳳梧洞の戦い
      summary: 洪範図らの率いる独立軍が、追撃してきた日本軍を満州の鳳梧洞の谷に誘い込んで退けました。カザフスタンで生涯を終えた洪範図の遺骨は、2021年に国立大田顕忠院に葬られました。
    zh-Hans:
      title: 凤梧洞战斗
      summary: 洪范图等人率领的独立军把追来的日军诱入中国东北的凤梧洞山谷，将其击退。洪范图晚年在哈萨克斯坦去世，遗骸于2021年安葬在国立大田显忠院。
    es:
      title: La batalla de Bongodong
      summary: Combatientes independentistas al mando de Hong Beom-do y otros jefes atrajeron a una fuerza japonesa a un valle de Manchuria y la rechazaron. Hong murió en Kazajistán, y en 2021 sus restos llegaron al Cementerio Nacional de Daejeon.
    pt:
      title: A batalha de Bongodong
      summary: Combatentes da independência sob Hong Beom-do e outros líderes atraíram uma força japonesa a um vale da Manchúria e a repeliram. Hong morreu no Cazaquistão, e em 2021 seus restos chegaram ao Cemitério Nacional de Daejeon.
    vi:
      title: Trận Bongodong
      summary: Quân độc lập do Hong Beom-do và các chỉ huy khác dẫn dắt nhử quân Nhật truy kích vào một thung lũng ở Mãn Châu rồi đánh lui. Ông mất ở Kazakhstan, và năm 2021 di cốt được đưa về Nghĩa trang Quốc gia Daejeon.
    th:
      title: ยุทธการพงโอดง
      summary: กองทัพกู้เอกราชที่นำโดยฮงบอมโดและผู้นำคนอื่นล่อทหารญี่ปุ่นที่ไล่ตามเข้าหุบเขาในแมนจูเรียแล้วตีจนถอยไป ฮงเสียชีวิตในคาซัคสถาน และอัฐิได้มาฝังที่สุสานแห่งชาติแทจอนใน ค.ศ. 2021
    id:
      title: Pertempuran Bongodong
      summary: Pejuang kemerdekaan di bawah Hong Beom-do dan komandan lain memancing pasukan Jepang ke sebuah lembah di Manchuria lalu memukulnya mundur. Hong wafat di Kazakhstan, dan pada 2021 jenazahnya dipindahkan ke Taman Makam Nasional Daejeon.
- id: 1592-battle-of-tangeumdae
  year: 1592
  calendar: gregorian
  lunarDate: { year: 1592, month: 4, day: 28 }
  placeIds: [tour-125870]
  source:
    dataset: kowiki-article
    reference: 충주 탄금대 전투
  texts:
    ko:
      title: 탄금대 전투
      summary: 신립이 충주 탄금대에서 강을 등지고 기병으로 맞섰으나 조총을 앞세운 일본군에 크게 패하고 목숨을 잃었습니다. 한양으로 가는 길이 열리자 선조는 이틀 뒤 도성을 떠났습니다.
    en:
      title: Defeat at Tangeumdae
      summary: General Sin Rip drew up his cavalry with the river at their backs at Tangeumdae in Chungju, and perished with his army before Japanese muskets. The road to Seoul lay open, and King Seonjo fled the capital two days later.
    ja:
      title: 弾琴台の戦い
      summary: 申砬は忠州の弾琴台で川を背に騎兵を並べましたが、鉄砲を備えた日本軍に大敗し、命を落としました。都への道が開かれ、宣祖は2日後に都を離れました。
    zh-Hans:
      title: 弹琴台之战
      summary: 申砬在忠州弹琴台率骑兵背水列阵，却被装备火绳枪的日军击溃，自己也丧了命。通往汉城的道路就此洞开，宣祖两天后弃城出走。
    es:
      title: Derrota en Tangeumdae
      summary: El general Sin Rip formó su caballería de espaldas al río en Tangeumdae, Chungju, y pereció con su ejército ante los arcabuces japoneses. El camino a Seúl quedó abierto, y el rey Seonjo huyó de la capital dos días después.
    pt:
      title: Derrota em Tangeumdae
      summary: O general Sin Rip dispôs sua cavalaria de costas para o rio em Tangeumdae, Chungju, e pereceu com seu exército diante dos arcabuzes japoneses. O caminho para Seul ficou aberto, e o rei Seonjo fugiu da capital dois dias depois.
    vi:
      title: Thất trận ở Tangeumdae
      summary: Tướng Sin Rip dàn kỵ binh quay lưng ra sông tại Tangeumdae ở Chungju, rồi tử trận cùng đạo quân trước súng hỏa mai của Nhật. Đường về Seoul bỏ ngỏ, và hai ngày sau vua Seonjo rời kinh thành.
    th:
      title: ความพ่ายแพ้ที่ทันกึมแด
      summary: แม่ทัพชินริบตั้งทัพม้าหันหลังให้แม่น้ำที่ทันกึมแดในชุงจู และสิ้นชีพพร้อมกองทัพเมื่อเผชิญปืนคาบชุดของญี่ปุ่น เส้นทางสู่โซลจึงเปิดโล่ง และพระเจ้าซอนโจเสด็จหนีจากเมืองหลวงในสองวันต่อมา
    id:
      title: Kekalahan di Tangeumdae
      summary: Jenderal Sin Rip menyusun pasukan berkudanya membelakangi sungai di Tangeumdae, Chungju, dan binasa bersama tentaranya di hadapan senapan Jepang. Jalan ke Seoul terbuka, dan Raja Seonjo meninggalkan ibu kota dua hari kemudian.
