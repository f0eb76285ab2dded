- id: 998-death-of-seo-hui
  year: 998
  calendar: lunar
  placeIds: [khs-2333100360000]
  source:
    dataset: kowiki-article
    reference: 서희
  texts:
    ko:
      title: 외교가 서희, 세상을 떠나다
      summary: 다섯 해 전 담판으로 거란의 대군을 돌려보내고 압록강까지 땅을 넓힌 고려의 서희가 세상을 떠났습니다. 그는 여주의 산비탈에 부인과 나란히 잠들어 있습니다.
    en:
      title: The diplomat Seo Hui dies
      summary: Seo Hui died five years after he talked a Khitan army into withdrawing and won Goryeo land up to the Yalu River. He lies beside his wife on a terraced hillside in Yeoju.
    ja:
      title: 外交家の徐熙が死去
      summary: 五年前に談判で契丹の大軍を退かせ、鴨緑江まで領土を広げた高麗の徐熙が亡くなりました。驪州の段状に整えられた山腹に、夫人と並んで眠っています。
    zh-Hans:
      title: 外交家徐熙去世
      summary: 五年前凭谈判劝退契丹大军、把高丽疆域拓至鸭绿江的徐熙辞世。他与夫人并排长眠在骊州一处阶梯状的山坡上。
    es:
      title: Muere el diplomático Seo Hui
      summary: Seo Hui murió cinco años después de convencer a un ejército kitán de retirarse y ganar para Goryeo tierras hasta el río Yalu. Yace junto a su esposa en una ladera escalonada de Yeoju.
    pt:
      title: Morre o diplomata Seo Hui
      summary: Seo Hui morreu cinco anos depois de convencer um exército khitan a recuar e obter para Goryeo terras até o rio Yalu. Ele jaz ao lado da esposa numa encosta em terraços, em Yeoju.
    vi:
      title: Nhà ngoại giao Seo Hui qua đời
      summary: Seo Hui mất năm năm sau khi thuyết phục quân Khiết Đan rút lui và mở đất Goryeo tới sông Áp Lục. Ông yên nghỉ bên phu nhân trên sườn đồi bậc thang ở Yeoju.
    th:
      title: นักการทูตซอฮีถึงแก่กรรม
      summary: ซอฮีถึงแก่กรรมห้าปีหลังเจรจาให้ทัพชี่ตันถอยและขยายดินแดนโครยอถึงแม่น้ำยาลู่ เขาฝังอยู่เคียงภรรยาบนลาดเขาที่ปรับเป็นขั้นในยอจู
    id:
      title: Diplomat Seo Hui wafat
      summary: Seo Hui wafat lima tahun setelah membujuk pasukan Khitan mundur dan memperluas Goryeo hingga Sungai Yalu. Ia terbaring di samping istrinya di lereng bukit berundak di Yeoju.
