- id: 1907-gojong-forced-from-throne
  year: 1907
  calendar: gregorian
  placeIds: [tour-126509]
  source:
    dataset: annals
    reference: wzb_10007019_001
  texts:
    ko:
      title: 고종, 황위에서 밀려나다
      summary: 헤이그에 특사를 보낸 일로 일본의 압박을 받은 고종이 황태자에게 정사를 대신 맡겼고, 일본은 이를 양위로 몰아갔습니다. 물러난 고종은 덕수궁에서 남은 생을 보냈습니다.
    en:
      title: Emperor Gojong is forced aside
      summary: Under Japanese pressure for sending envoys to The Hague, Gojong named his son regent, and Japan treated the order as an abdication. He spent the rest of his life in the palace then renamed Deoksugung.
    ja:
      title: 高宗、退位に追い込まれる
      summary: ハーグへの特使派遣で日本の圧力を受けた高宗は皇太子に政務の代行を命じ、日本はこれを譲位として扱いました。高宗は残りの生涯を、このとき徳寿宮と改称された宮殿で過ごしました。
    zh-Hans:
      title: 高宗被迫退位
      summary: 高宗因向海牙派遣特使而受到日本施压，命皇太子代理国政，日本却将此作为禅位处理。退位后的高宗在当时改称德寿宫的宫殿里度过余生。
    es:
      title: Apartan del trono al emperador Gojong
      summary: Presionado por Japón tras enviar emisarios a La Haya, Gojong nombró regente a su hijo, y Japón lo trató como una abdicación. Pasó el resto de su vida en el palacio entonces rebautizado como Deoksugung.
    pt:
      title: O imperador Gojong é afastado
      summary: Pressionado pelo Japão por enviar emissários a Haia, Gojong nomeou o filho regente, e o Japão tratou a ordem como abdicação. Ele passou o resto da vida no palácio então rebatizado de Deoksugung.
    vi:
      title: Hoàng đế Gojong bị ép rời ngôi
      summary: Bị Nhật gây sức ép vì cử đặc sứ tới La Hay, Gojong giao thái tử nhiếp chính, và Nhật coi đó là thoái vị. Ông sống phần đời còn lại ở cung điện khi ấy được đổi tên thành Deoksugung.
    th:
      title: จักรพรรดิโคจงถูกบีบให้สละราชย์
      summary: เมื่อถูกญี่ปุ่นกดดันเพราะส่งทูตไปกรุงเฮก จักรพรรดิโคจงให้รัชทายาทว่าราชการแทน และญี่ปุ่นถือว่าเป็นการสละราชย์ พระองค์ประทับที่พระราชวังซึ่งเปลี่ยนชื่อเป็นท็อกซูกุงในคราวนั้นจนสิ้นพระชนม์
    id:
      title: Kaisar Gojong dipaksa turun
      summary: Ditekan Jepang karena mengirim utusan ke Den Haag, Gojong menunjuk putranya sebagai wali, dan Jepang menganggapnya turun takhta. Ia menghabiskan sisa hidupnya di istana yang saat itu berganti nama menjadi Deoksugung.
