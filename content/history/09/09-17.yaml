- id: 1988-seoul-olympics-open
  year: 1988
  calendar: gregorian
  placeIds: [tour-126532]
  source:
    dataset: kowiki-article
    reference: '1988년 하계 올림픽'
  texts:
    ko:
      title: 서울 올림픽 개막
      summary: 두 대회에 걸친 보이콧 끝에 동서 진영의 선수들이 서울에 함께 모여 제24회 올림픽의 막을 올렸습니다. 체조와 수영 경기가 열린 올림픽공원에는 평화의 문이 서 있습니다.
    en:
      title: The Seoul Olympics open
      summary: After two Games split by boycotts, athletes from both sides of the Cold War marched into the stadium in Seoul. Olympic Park, where the gymnastics and swimming took place, keeps the memory alive beneath its World Peace Gate.
    ja:
      title: ソウルオリンピック開幕
      summary: 二大会続いたボイコットを経て、東西両陣営の選手がソウルに集いました。体操や水泳の会場となったオリンピック公園には、世界平和の門が立っています。
    zh-Hans:
      title: 首尔奥运会开幕
      summary: 在连续两届遭到抵制之后，冷战两大阵营的运动员齐聚首尔。举办体操和游泳比赛的奥林匹克公园里，矗立着世界和平之门。
    es:
      title: Se inauguran los Juegos de Seúl
      summary: Tras dos Juegos divididos por boicots, atletas de ambos bloques de la Guerra Fría desfilaron en el estadio de Seúl. El Parque Olímpico, sede de la gimnasia y la natación, lo recuerda con su Puerta de la Paz Mundial.
    pt:
      title: Começam os Jogos de Seul
      summary: Após dois Jogos divididos por boicotes, atletas dos dois blocos da Guerra Fria desfilaram no estádio de Seul. O Parque Olímpico, sede da ginástica e da natação, guarda a lembrança com seu Portão da Paz Mundial.
    vi:
      title: Khai mạc Olympic Seoul
      summary: Sau hai kỳ bị tẩy chay, vận động viên của cả hai phe Chiến tranh Lạnh cùng diễu hành vào sân vận động ở Seoul. Công viên Olympic, nơi thi thể dục và bơi, lưu dấu sự kiện với Cổng Hòa bình Thế giới.
    th:
      title: เปิดโอลิมปิกโซล
      summary: หลังการคว่ำบาตรสองสมัย นักกีฬาจากทั้งสองค่ายสงครามเย็นเดินเข้าสนามร่วมกันที่โซล สวนโอลิมปิกซึ่งใช้แข่งยิมนาสติกและว่ายน้ำมีประตูสันติภาพโลกเป็นอนุสรณ์
    id:
      title: Olimpiade Seoul dibuka
      summary: Setelah dua Olimpiade terbelah boikot, atlet dari kedua kubu Perang Dingin berparade di stadion Seoul. Taman Olimpiade, arena senam dan renang, mengenangnya dengan Gerbang Perdamaian Dunia.
- id: 1940-liberation-army-founded
  year: 1940
  calendar: gregorian
  placeIds: [tour-129790]
  source:
    dataset: khs
    reference: '4413408150100'
  texts:
    ko:
      title: 한국광복군 창설
      summary: 대한민국 임시정부가 중국 충칭에서 정규군인 한국광복군의 총사령부를 세웠습니다. 그날 참석자들이 이름을 적은 서명문은 독립기념관이 소장하고 있습니다.
    en:
      title: The Korean Liberation Army is founded
      summary: The Provisional Government established its own army at a ceremony in Chongqing, China, to join the war against Japan. The signatures of the guests that day are held by the Independence Hall of Korea.
    ja:
      title: 韓国光復軍の創設
      summary: 大韓民国臨時政府が中国の重慶で、対日戦に加わるため自らの軍である韓国光復軍を創設しました。式典の参列者による署名は、独立記念館が所蔵しています。
    zh-Hans:
      title: 韩国光复军成立
      summary: 大韩民国临时政府在中国重庆成立了自己的军队韩国光复军，以参加对日作战。当天来宾的签名现由独立纪念馆收藏。
    es:
      title: Nace el Ejército de Liberación
      summary: El Gobierno Provisional fundó su propio ejército en Chongqing, China, para combatir a Japón. Las firmas de los asistentes a la ceremonia se guardan en el Salón de la Independencia.
    pt:
      title: Nasce o Exército de Libertação
      summary: O Governo Provisório fundou seu próprio exército em Chongqing, na China, para combater o Japão. As assinaturas dos presentes à cerimônia estão no Salão da Independência.
    vi:
      title: Thành lập Quang phục quân
      summary: Chính phủ lâm thời lập quân đội riêng tại Trùng Khánh, Trung Quốc, để kháng Nhật. Bản chữ ký của khách dự lễ hôm ấy được giữ ở Nhà kỷ niệm Độc lập.
    th:
      title: ก่อตั้งกองทัพกู้ชาติเกาหลี
      summary: รัฐบาลเฉพาะกาลตั้งกองทัพของตนที่ฉงชิ่ง ประเทศจีน เพื่อสู้กับญี่ปุ่น ลายมือชื่อของผู้ร่วมพิธีวันนั้นเก็บรักษาที่หอรำลึกเอกราช
    id:
      title: Tentara Pembebasan Korea dibentuk
      summary: Pemerintahan Sementara membentuk tentaranya sendiri di Chongqing, Tiongkok, untuk melawan Jepang. Tanda tangan para tamu upacara itu disimpan di Gedung Kemerdekaan.
