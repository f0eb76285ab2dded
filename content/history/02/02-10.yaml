- id: 2008-sungnyemun-fire
  year: 2008
  calendar: gregorian
  placeIds: [tour-128162]
  source:
    dataset: khs
    reference: '1111100010000'
  texts:
    ko:
      title: 숭례문 화재
      summary: '600년 동안 여러 전쟁을 견뎌 온 숭례문의 목조 문루가 불길에 휩싸여 밤사이 위층이 무너졌습니다. 온 나라가 지켜본 화재 뒤, 장인들이 5년에 걸쳐 문을 복구했습니다.'
    en:
      title: Sungnyemun burns
      summary: A fire brought down the upper storey of Sungnyemun, the wooden gatehouse that had come through six centuries of wars. The nation watched it burn through the night, and craftspeople then spent five years restoring the gate.
    ja:
      title: 崇礼門の火災
      summary: '600年にわたり戦乱を耐えてきた崇礼門の木造の楼閣が炎に包まれ、夜のうちに上層が崩れ落ちました。国中が見守ったこの火災のあと、職人たちが5年をかけて門を復旧しました。'
    zh-Hans:
      title: 崇礼门火灾
      summary: 历经六百年战乱而幸存的崇礼门木构门楼陷入火海，上层在一夜之间坍塌。这场举国关注的大火之后，工匠们用五年时间修复了城门。
    es:
      title: Arde Sungnyemun
      summary: Un incendio derribó el piso superior de Sungnyemun, la puerta de madera que había resistido seis siglos de guerras. El país la vio arder durante la noche, y los artesanos dedicaron después cinco años a restaurarla.
    pt:
      title: Sungnyemun em chamas
      summary: Um incêndio derrubou o andar superior de Sungnyemun, o portão de madeira que resistira a seis séculos de guerras. O país o viu queimar noite adentro, e artesãos passaram depois cinco anos a restaurá-lo.
    vi:
      title: Cổng Sungnyemun bốc cháy
      summary: Một trận hỏa hoạn làm sập tầng trên vọng lâu gỗ của Sungnyemun, công trình đã trụ vững qua sáu thế kỷ binh lửa. Cả nước dõi theo đám cháy suốt đêm, và các nghệ nhân mất năm năm để phục dựng cổng.
    th:
      title: ไฟไหม้ประตูซุงนเยมุน
      summary: เพลิงไหม้ทำให้ชั้นบนของหอประตูไม้ซุงนเยมุนซึ่งรอดสงครามมาหกศตวรรษพังลง คนทั้งประเทศเฝ้าดูเปลวไฟตลอดคืน และช่างฝีมือใช้เวลาห้าปีบูรณะประตูขึ้นใหม่
    id:
      title: Sungnyemun terbakar
      summary: Kebakaran meruntuhkan tingkat atas Sungnyemun, gerbang kayu yang telah melewati enam abad peperangan. Seluruh negeri menyaksikannya terbakar sepanjang malam, dan para perajin lalu memugarnya selama lima tahun.
- id: 1438-heumgyeonggak-completed
  year: 1438
  calendar: gregorian
  lunarDate: { year: 1438, month: 1, day: 7 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wda_12001007_003
  texts:
    ko:
      title: 흠경각 완성
      summary: 장영실이 만든 자동 물시계 옥루를 갖춘 흠경각이 경복궁 침전 곁에 완성되었습니다. 물의 힘만으로 금빛 해가 모형 산을 돌고 인형들이 시각을 알려, 세종이 하늘과 농사의 때를 살필 수 있었습니다.
    en:
      title: A mechanical heaven for King Sejong
      summary: Heumgyeonggak, a pavilion housing Jang Yeong-sil's automatic water clock, was completed beside the king's quarters in Gyeongbokgung Palace. Driven by water alone, a golden sun circled a model mountain while figures struck the hours amid scenes of the farming year.
    ja:
      title: 欽敬閣が完成
      summary: 蒋英実が作った自動水時計を備える欽敬閣が、景福宮の寝殿のそばに完成しました。水の力だけで金色の太陽が模型の山を巡り、四季の農作業の情景のなかで人形が時を告げました。
    zh-Hans:
      title: 钦敬阁落成
      summary: 安放蒋英实所制自动水钟的钦敬阁在景福宫寝殿旁落成。仅靠水力，金色的太阳便绕着模型山运行，木偶在四季农事的场景中敲击报时。
    es:
      title: Un cielo mecánico para Sejong
      summary: Junto a los aposentos reales de Gyeongbokgung se terminó Heumgyeonggak, el pabellón del reloj de agua automático de Jang Yeong-sil. Movido solo por agua, un sol dorado giraba en torno a una montaña en miniatura mientras unas figuras daban las horas entre escenas campesinas.
    pt:
      title: Um céu mecânico para Sejong
      summary: Ao lado dos aposentos reais de Gyeongbokgung ficou pronto Heumgyeonggak, o pavilhão do relógio de água automático de Jang Yeong-sil. Movido só a água, um sol dourado circundava uma montanha em miniatura enquanto bonecos batiam as horas entre cenas do campo.
    vi:
      title: Bầu trời cơ khí của vua Sejong
      summary: Gác Heumgyeonggak chứa đồng hồ nước tự động của Jang Yeong-sil được hoàn thành cạnh tẩm điện trong Cung điện Gyeongbokgung. Chỉ nhờ sức nước, mặt trời vàng quay quanh ngọn núi mô hình và các hình nhân điểm giờ giữa cảnh đồng áng bốn mùa.
    th:
      title: ท้องฟ้าจักรกลของพระเจ้าเซจง
      summary: หอฮึมกยองกักซึ่งตั้งนาฬิกาน้ำอัตโนมัติของชางยองชิลสร้างเสร็จข้างที่ประทับในพระราชวังคยองบกกุง ด้วยแรงน้ำอย่างเดียว ดวงอาทิตย์สีทองโคจรรอบภูเขาจำลอง ขณะหุ่นตีบอกเวลาท่ามกลางฉากการทำนาสี่ฤดู
    id:
      title: Langit mekanis untuk Raja Sejong
      summary: Heumgyeonggak, paviliun berisi jam air otomatis karya Jang Yeong-sil, rampung di samping kediaman raja di Istana Gyeongbokgung. Hanya dengan tenaga air, matahari emas mengitari gunung tiruan sementara boneka menabuh waktu di tengah adegan bertani.
