- id: 686-wonhyo-dies
  year: 686
  calendar: lunar
  placeIds: [tour-317503]
  source:
    dataset: kowiki-article
    reference: 원효
  texts:
    ko:
      title: 원효 입적
      summary: 노래와 춤으로 백성에게 불교를 전하고 서로 다른 교리의 화합을 설한 신라의 고승 원효가 입적했습니다. 아들 설총은 유골로 아버지의 상을 빚어, 그가 글을 쓰던 분황사에 모셨다고 합니다.
    en:
      title: The monk Wonhyo dies
      summary: Wonhyo, the Silla monk who reconciled rival doctrines and brought Buddhism to ordinary people through song and dance, died. His son is said to have modelled a statue from his ashes and placed it in Bunhwangsa, the temple where he wrote.
    ja:
      title: 元暁が入寂
      summary: 歌や踊りで民衆に仏教を広め、異なる教えの調和を説いた新羅の高僧、元暁が入寂しました。息子の薛聡は遺骨で父の像を作り、元暁が著述に励んだ芬皇寺に安置したと伝えられます。
    zh-Hans:
      title: 元晓圆寂
      summary: 以歌舞向百姓传播佛法、主张调和各家学说的新罗高僧元晓圆寂。相传其子薛聪用遗骨塑成他的像，供奉在他曾著书的芬皇寺。
    es:
      title: Muere el monje Wonhyo
      summary: Murió Wonhyo, el monje de Silla que concilió doctrinas rivales y llevó el budismo al pueblo con cantos y danzas. Se dice que su hijo modeló una estatua con sus cenizas y la colocó en Bunhwangsa, el templo donde escribía.
    pt:
      title: Morre o monge Wonhyo
      summary: Morreu Wonhyo, o monge de Silla que conciliou doutrinas rivais e levou o budismo ao povo com canto e dança. Diz-se que seu filho modelou uma estátua com as cinzas e a colocou em Bunhwangsa, o templo onde ele escrevia.
    vi:
      title: Cao tăng Wonhyo viên tịch
      summary: Wonhyo, nhà sư Silla đã dung hòa các học thuyết và đem Phật giáo đến với dân thường qua ca múa, viên tịch. Tương truyền con trai ngài lấy tro cốt đắp tượng và thờ tại Chùa Bunhwangsa, nơi ngài từng viết sách.
    th:
      title: พระวอนฮโยมรณภาพ
      summary: พระวอนฮโยแห่งชิลลา ผู้ประสานคำสอนที่ขัดแย้งกันและนำพุทธศาสนาสู่ชาวบ้านด้วยเพลงและการร่ายรำ มรณภาพ เล่ากันว่าบุตรของท่านปั้นรูปจากอัฐิและประดิษฐานไว้ที่วัดพุนฮวังซาซึ่งท่านเคยเขียนคัมภีร์
    id:
      title: Biksu Wonhyo wafat
      summary: Wonhyo, biksu Silla yang mendamaikan ajaran-ajaran yang bersaing dan membawa agama Buddha kepada rakyat lewat lagu dan tari, wafat. Konon putranya membuat arca dari abunya dan menaruhnya di Bunhwangsa, kuil tempat ia menulis.
