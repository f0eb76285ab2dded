- id: 1592-battle-of-hansando
  year: 1592
  calendar: gregorian
  lunarDate: { year: 1592, month: 7, day: 8 }
  placeIds: [tour-2763965]
  source:
    dataset: kowiki-article
    reference: 한산도 대첩
  texts:
    ko:
      title: 한산도 대첩
      summary: 이순신이 일본 함대를 넓은 바다로 끌어낸 뒤 학이 날개를 편 모양의 진으로 에워싸 크게 무찔렀습니다. 이듬해 그는 지금 제승당이 있는 한산도로 본영을 옮겼습니다.
    en:
      title: Battle of Hansando
      summary: Admiral Yi Sun-sin lured a Japanese fleet into open water and destroyed most of it with his crane-wing formation. The next year he moved his headquarters to Hansando, where Jeseungdang Hall now stands.
    ja:
      title: 閑山島海戦
      summary: 李舜臣が日本の船団を広い海に誘い出し、鶴翼の陣で囲んでその大半を撃破しました。翌年には、今の制勝堂がある閑山島に本営を移しています。
    zh-Hans:
      title: 闲山岛大捷
      summary: 李舜臣把日本船队诱至开阔海面，以鹤翼阵将其包围，击毁大半。次年，他把大本营迁到如今制胜堂所在的闲山岛。
    es:
      title: Batalla de Hansando
      summary: El almirante Yi Sun-sin atrajo a una flota japonesa a mar abierto y destruyó la mayor parte con su formación de alas de grulla. Al año siguiente instaló su cuartel en Hansando, donde hoy está el pabellón Jeseungdang.
    pt:
      title: Batalha de Hansando
      summary: O almirante Yi Sun-sin atraiu uma frota japonesa para mar aberto e destruiu a maior parte dela com a formação em asas de grou. No ano seguinte, instalou seu quartel em Hansando, onde hoje fica o pavilhão Jeseungdang.
    vi:
      title: Đại thắng Hansando
      summary: Đô đốc Yi Sun-sin nhử hạm đội Nhật ra biển rộng rồi tiêu diệt phần lớn bằng thế trận cánh hạc. Năm sau, ông dời bản doanh về đảo Hansando, nơi nay có Jeseungdang.
    th:
      title: ยุทธนาวีฮันซันโด
      summary: แม่ทัพเรืออีซุนชินล่อกองเรือญี่ปุ่นออกทะเลเปิดแล้วทำลายเรือส่วนใหญ่ด้วยกระบวนปีกกระเรียน ปีถัดมาเขาย้ายกองบัญชาการไปเกาะฮันซันโด ซึ่งปัจจุบันเป็นที่ตั้งเชซึงดัง
    id:
      title: Pertempuran Hansando
      summary: Laksamana Yi Sun-sin memancing armada Jepang ke laut terbuka dan menghancurkan sebagian besarnya dengan formasi sayap bangau. Tahun berikutnya ia memindahkan markas ke Hansando, tempat Jeseungdang kini berdiri.
- id: 1434-self-striking-water-clock
  year: 1434
  calendar: gregorian
  lunarDate: { year: 1434, month: 7, day: 1 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wda_11607001_004
  texts:
    ko:
      title: 자격루, 시각을 알리기 시작하다
      summary: 장영실이 만든 물시계 자격루가 나라의 표준 시계로 쓰이기 시작했습니다. 경복궁 경회루 남쪽에 놓인 이 시계는 구슬이 굴러 나무 인형이 종과 북과 징을 치게 했습니다.
    en:
      title: The self-striking water clock starts
      summary: Jang Yeong-sil's water clock went into service as the kingdom's official timekeeper. Housed south of Gyeonghoeru Pavilion in Gyeongbokgung Palace, it used rolling balls to make wooden figures strike a bell, a drum and a gong.
    ja:
      title: 自撃漏が時を告げ始める
      summary: 蔣英実の作った水時計、自撃漏が国の標準時計として使われ始めました。景福宮の慶会楼の南に置かれ、転がる玉で木の人形が鐘や太鼓、どらを打つ仕組みでした。
    zh-Hans:
      title: 自击漏开始报时
      summary: 蒋英实制作的水钟自击漏开始用作国家标准计时器。它设在景福宫庆会楼南侧，靠滚珠带动木偶敲钟、击鼓、鸣钲。
    es:
      title: Arranca el reloj de agua automático
      summary: El reloj de agua de Jang Yeong-sil empezó a dar la hora oficial del reino. Instalado al sur del pabellón Gyeonghoeru, en el Palacio Gyeongbokgung, usaba bolas rodantes para que unas figuras de madera tocaran campana, tambor y gong.
    pt:
      title: O relógio de água automático entra em uso
      summary: O relógio de água de Jang Yeong-sil passou a dar a hora oficial do reino. Instalado ao sul do pavilhão Gyeonghoeru, no Palácio Gyeongbokgung, usava esferas rolantes para fazer bonecos de madeira tocarem sino, tambor e gongo.
    vi:
      title: Đồng hồ nước tự điểm giờ hoạt động
      summary: Đồng hồ nước của Jang Yeong-sil trở thành chuẩn giờ của vương quốc. Đặt phía nam lầu Gyeonghoeru trong Cung điện Gyeongbokgung, nó dùng bi lăn để tượng gỗ đánh chuông, trống và chiêng.
    th:
      title: นาฬิกาน้ำอัตโนมัติเริ่มบอกเวลา
      summary: นาฬิกาน้ำของชางยองชิลเริ่มใช้เป็นเวลามาตรฐานของอาณาจักร ตั้งอยู่ทางใต้ของศาลาคยองฮเวรูในพระราชวังคยองบกกุง และใช้ลูกกลมกลิ้งให้หุ่นไม้ตีระฆัง กลอง และฆ้อง
    id:
      title: Jam air otomatis mulai dipakai
      summary: Jam air buatan Jang Yeong-sil menjadi penunjuk waktu resmi kerajaan. Ditempatkan di selatan Gyeonghoeru di Istana Gyeongbokgung, jam itu memakai bola bergulir agar boneka kayu memukul lonceng, genderang, dan gong.
