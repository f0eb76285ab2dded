- id: 1453-coup-of-1453
  year: 1453
  calendar: gregorian
  lunarDate: { year: 1453, month: 10, day: 10 }
  placeIds: [tour-125794]
  source:
    dataset: annals
    reference: wfa_10110010_001
  texts:
    ko:
      title: 계유정난
      summary: 수양대군이 어린 조카 단종을 보필하던 김종서와 황보인 등을 죽이고 권력을 잡았습니다. 영월 장릉의 장판옥에는 이들을 비롯해 단종을 위해 목숨을 잃은 사람들의 위패가 모셔져 있습니다.
    en:
      title: Prince Suyang seizes power
      summary: Prince Suyang killed Kim Jong-seo and other ministers guarding his young nephew, King Danjong, and took control of the state. Tablets at Danjong's tomb, Jangneung, honour them among those who died for the boy king.
    ja:
      title: 癸酉靖難
      summary: 首陽大君が、幼い甥の端宗を支える金宗瑞らを殺して実権を握りました。端宗の眠る荘陵には、彼らをはじめ王のために命を落とした人々の位牌が祀られています。
    zh-Hans:
      title: 癸酉靖难
      summary: 首阳大君杀死辅佐年幼侄儿端宗的金宗瑞等大臣，夺取大权。端宗的庄陵供奉着他们以及其他为端宗而死者的牌位。
    es:
      title: El príncipe Suyang toma el poder
      summary: El príncipe Suyang mató a Kim Jong-seo y a otros ministros que protegían a su joven sobrino, el rey Danjong, y se hizo con el poder. En Jangneung, la tumba de Danjong, unas tablillas los honran entre quienes murieron por él.
    pt:
      title: O príncipe Suyang toma o poder
      summary: O príncipe Suyang matou Kim Jong-seo e outros ministros que protegiam seu jovem sobrinho, o rei Danjong, e tomou o poder. Em Jangneung, túmulo de Danjong, tabuletas os homenageiam entre os que morreram por ele.
    vi:
      title: Đại quân Suyang đoạt quyền
      summary: Vương tử Suyang giết Kim Jong-seo và các đại thần phò tá người cháu nhỏ là vua Danjong rồi nắm quyền. Tại lăng Jangneung của Danjong có bài vị thờ họ cùng những người chết vì vua.
    th:
      title: เจ้าชายซูยังยึดอำนาจ
      summary: เจ้าชายซูยังสังหารคิมจงซอและเสนาบดีที่ค้ำจุนพระเจ้าทันจงผู้เป็นหลานซึ่งยังเยาว์ แล้วยึดอำนาจปกครอง ที่สุสานชังนึงของพระเจ้าทันจงมีป้ายวิญญาณของพวกเขารวมกับผู้ที่ตายเพื่อพระองค์
    id:
      title: Pangeran Suyang merebut kekuasaan
      summary: Pangeran Suyang membunuh Kim Jong-seo dan menteri lain pelindung keponakannya yang masih belia, Raja Danjong, lalu merebut kekuasaan. Di Jangneung, makam Danjong, papan arwah menghormati mereka bersama orang-orang yang mati demi sang raja.
