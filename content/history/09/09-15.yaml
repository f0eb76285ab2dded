- id: 1950-incheon-landing
  year: 1950
  calendar: gregorian
  placeIds: [tour-130060]
  source:
    dataset: wikidata
    reference: Q483039
  texts:
    ko:
      title: 인천 상륙 작전
      summary: 맥아더가 지휘하는 유엔군과 국군이 새벽 밀물을 타고 월미도에 올라, 북한군의 배후를 찔렀습니다. 전세를 뒤집은 이 작전의 계획과 경과는 인천상륙작전기념관에서 볼 수 있습니다.
    en:
      title: The Incheon landing
      summary: United Nations and Korean forces under General MacArthur rode the high tide into Incheon, far behind North Korean lines. The city's memorial hall explains how the risky operation was planned and how it turned the war.
    ja:
      title: 仁川上陸作戦
      summary: マッカーサー率いる国連軍と韓国軍が満潮に乗って仁川に上陸し、北朝鮮軍の背後を突きました。戦局を覆したこの作戦の計画と経過は、仁川上陸作戦記念館で見られます。
    zh-Hans:
      title: 仁川登陆
      summary: 麦克阿瑟指挥的联合国军和韩军趁涨潮在仁川登陆，直插朝鲜人民军后方。仁川登陆作战纪念馆介绍了这场冒险行动如何筹划，又如何扭转了战局。
    es:
      title: El desembarco de Incheon
      summary: Fuerzas de la ONU y coreanas al mando del general MacArthur entraron con la marea alta en Incheon, muy por detrás de las líneas norcoreanas. El memorial de la ciudad explica cómo se planeó la arriesgada operación y cómo cambió el rumbo de la guerra.
    pt:
      title: O desembarque de Incheon
      summary: Forças da ONU e coreanas sob o general MacArthur entraram com a maré alta em Incheon, muito atrás das linhas norte-coreanas. O memorial da cidade explica como a arriscada operação foi planejada e como mudou o rumo da guerra.
    vi:
      title: Cuộc đổ bộ Incheon
      summary: Quân Liên Hợp Quốc và Hàn Quốc do tướng MacArthur chỉ huy theo triều cường đổ bộ vào Incheon, sâu phía sau lưng quân Triều Tiên. Nhà tưởng niệm của thành phố giới thiệu quá trình hoạch định chiến dịch mạo hiểm đã xoay chuyển cục diện chiến tranh này.
    th:
      title: ยกพลขึ้นบกที่อินชอน
      summary: กองกำลังสหประชาชาติและเกาหลีใต้นำโดยนายพลแมกอาร์เธอร์อาศัยน้ำขึ้นบุกอินชอน ซึ่งอยู่ลึกเข้าไปหลังแนวรบเกาหลีเหนือ หอรำลึกของเมืองอธิบายการวางแผนปฏิบัติการเสี่ยงภัยที่พลิกสงครามครั้งนี้
    id:
      title: Pendaratan Incheon
      summary: Pasukan PBB dan Korea pimpinan Jenderal MacArthur memanfaatkan air pasang untuk mendarat di Incheon, jauh di belakang garis Korea Utara. Gedung peringatan kota itu menjelaskan perencanaan operasi berisiko yang membalikkan arah perang.
- id: 1410-gwangtonggyo-rebuilt
  year: 1410
  calendar: gregorian
  lunarDate: { year: 1410, month: 8, day: 8 }
  placeIds: [tour-129507]
  source:
    dataset: annals
    reference: wca_11008008_001
  texts:
    ko:
      title: 광통교를 돌다리로 고치다
      summary: 홍수에 흙다리가 무너지자 태종은 사이가 나빴던 계모 신덕왕후의 옛 능 돌을 가져다 다리를 놓게 했습니다. 청계천 광통교 아래에는 거꾸로 박힌 조각이 지금도 보입니다.
    en:
      title: A bridge is rebuilt with a queen's tombstones
      summary: After floods destroyed an earthen bridge, King Taejong had it rebuilt with stones from the former tomb of the stepmother he resented. Their carvings, some upside down, can still be seen under Gwangtonggyo on Cheonggyecheon.
    ja:
      title: 王妃の陵の石で広通橋を改築
      summary: 洪水で土橋が崩れると、太宗は不仲だった継母の旧陵の石で橋を架けさせました。清渓川の広通橋の下には、逆さに据えられた彫刻が今も見えます。
    zh-Hans:
      title: 用王后陵石改建广通桥
      summary: 土桥被洪水冲毁后，太宗命人用与他不和的继母旧陵的石材改建石桥。清溪川广通桥下至今可见倒置的石雕。
    es:
      title: Un puente con piedras de una tumba real
      summary: Cuando una riada destruyó un puente de tierra, el rey Taejong lo rehízo con piedras de la antigua tumba de su odiada madrastra. Sus relieves, algunos invertidos, aún se ven bajo Gwangtonggyo, en el Cheonggyecheon.
    pt:
      title: Uma ponte com pedras de um túmulo real
      summary: Quando uma enchente destruiu uma ponte de terra, o rei Taejong a refez com pedras do antigo túmulo da madrasta que detestava. Os relevos, alguns invertidos, ainda se veem sob Gwangtonggyo, no Cheonggyecheon.
    vi:
      title: Xây cầu bằng đá lăng vương hậu
      summary: Cầu đất bị lũ cuốn, vua Taejong cho xây lại bằng đá từ lăng cũ của người mẹ kế ông căm ghét. Những bức chạm, có tấm đặt ngược, vẫn thấy dưới cầu Gwangtonggyo trên suối Cheonggyecheon.
    th:
      title: สร้างสะพานด้วยหินสุสานพระมเหสี
      summary: เมื่อน้ำท่วมพัดสะพานดินพัง พระเจ้าแทจงให้สร้างใหม่ด้วยหินจากสุสานเดิมของพระมารดาเลี้ยงที่ทรงชิงชัง ลายสลักซึ่งบางชิ้นกลับหัวยังเห็นได้ใต้สะพานควังทงกโยที่ชองกเยชอน
    id:
      title: Jembatan dari batu makam ratu
      summary: Setelah banjir menghancurkan sebuah jembatan tanah, Raja Taejong membangunnya kembali dengan batu bekas makam ibu tiri yang dibencinya. Ukirannya, sebagian terbalik, masih tampak di bawah Gwangtonggyo di Cheonggyecheon.
