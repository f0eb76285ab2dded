- id: 1412-gyeonghoeru-completed
  year: 1412
  calendar: gregorian
  lunarDate: { year: 1412, month: 4, day: 26 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wca_11204026_001
  texts:
    ko:
      title: 경회루 완공
      summary: 태종의 명으로 경복궁 서쪽에 연못을 넓히고 지은 큰 누각이 완성되어, 곧 경회루라는 이름을 얻었습니다. 사신 접대와 잔치에 쓰인 이 누각의 지금 건물은 1867년 마흔여덟 개의 돌기둥 위에 다시 세운 것입니다.
    en:
      title: Gyeonghoeru Pavilion is completed
      summary: A great pavilion ordered by King Taejong was finished on an enlarged pond in the west of Gyeongbokgung, and was soon named Gyeonghoeru. It hosted banquets for envoys and officials, and was rebuilt in 1867 on the forty-eight stone pillars you see today.
    ja:
      title: 慶会楼が完成
      summary: 太宗の命で景福宮の西の池を広げて建てた大きな楼閣が完成し、まもなく慶会楼と名づけられました。使節の接待や宴に使われ、現在の建物は1867年に48本の石柱の上に再建されたものです。
    zh-Hans:
      title: 庆会楼建成
      summary: 太宗下令在景福宫西侧扩池修建的大楼阁完工，不久得名庆会楼。这里用于款待使节和举行宴会，现存建筑是1867年在四十八根石柱上重建的。
    es:
      title: Se termina el pabellón Gyeonghoeru
      summary: Sobre un estanque ampliado al oeste de Gyeongbokgung se terminó un gran pabellón encargado por el rey Taejong, pronto llamado Gyeonghoeru. Acogía banquetes para embajadores y funcionarios, y se reconstruyó en 1867 sobre los cuarenta y ocho pilares de piedra actuales.
    pt:
      title: Fica pronto o pavilhão Gyeonghoeru
      summary: Sobre um lago ampliado no oeste de Gyeongbokgung ficou pronto um grande pavilhão encomendado pelo rei Taejong, logo chamado Gyeonghoeru. Ele recebia banquetes para emissários e oficiais e foi refeito em 1867 sobre os atuais quarenta e oito pilares de pedra.
    vi:
      title: Hoàn thành lầu Gyeonghoeru
      summary: Ngôi lầu lớn do vua Taejong cho xây trên hồ mở rộng ở phía tây Gyeongbokgung hoàn thành và sớm được đặt tên Gyeonghoeru. Nơi đãi tiệc sứ thần và quan lại này được dựng lại năm 1867 trên bốn mươi tám cột đá như hiện nay.
    th:
      title: ศาลาคยองฮเวรูสร้างเสร็จ
      summary: ศาลาใหญ่ที่พระเจ้าแทจงให้สร้างกลางสระที่ขุดขยายทางตะวันตกของคยองบกกุงแล้วเสร็จ และได้ชื่อว่าคยองฮเวรูในไม่ช้า ศาลาใช้เลี้ยงรับทูตและขุนนาง และสร้างใหม่ใน ค.ศ. 1867 บนเสาหิน 48 ต้นที่เห็นทุกวันนี้
    id:
      title: Paviliun Gyeonghoeru rampung
      summary: Paviliun besar pesanan Raja Taejong rampung di kolam yang diperluas di sisi barat Gyeongbokgung dan segera dinamai Gyeonghoeru. Tempat menjamu utusan dan pejabat ini dibangun ulang pada 1867 di atas empat puluh delapan tiang batu yang terlihat sekarang.
