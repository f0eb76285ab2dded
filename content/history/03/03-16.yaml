- id: 1019-battle-of-gwiju
  year: 1019
  calendar: gregorian
  lunarDate: { year: 1019, month: 2, day: 1 }
  placeIds: [tour-126513]
  source:
    dataset: kowiki-article
    reference: 귀주 대첩
  texts:
    ko:
      title: 귀주 대첩
      summary: 강감찬이 이끄는 고려군이 물러가던 거란군을 북쪽 귀주에서 크게 무찔러 20여 년에 걸친 전쟁을 끝냈습니다. 그가 태어난 서울 낙성대에는 사당과 기마상이 서 있습니다.
    en:
      title: Victory at Gwiju
      summary: Goryeo's army under Gang Gam-chan destroyed a retreating Khitan force at Gwiju in the north, ending a quarter of a century of invasions. A shrine and an equestrian statue honour him at Nakseongdae in Seoul, where he was born.
    ja:
      title: 亀州の戦い
      summary: 姜邯賛の率いる高麗軍が、退却する契丹軍を北方の亀州で大破し、四半世紀に及ぶ戦争を終わらせました。生誕地であるソウルの落星垈には、祠堂と騎馬像が立っています。
    zh-Hans:
      title: 龟州大捷
      summary: 姜邯赞率领高丽军在北方的龟州大破撤退中的契丹军，结束了二十多年的战争。在他的出生地首尔落星垈，建有祠堂和骑马铜像。
    es:
      title: Victoria en Gwiju
      summary: El ejército de Goryeo, al mando de Gang Gam-chan, aniquiló en Gwiju, al norte, a las tropas kitán en retirada y puso fin a un cuarto de siglo de invasiones. Un santuario y una estatua ecuestre lo honran en Nakseongdae, su lugar natal en Seúl.
    pt:
      title: Vitória em Gwiju
      summary: O exército de Goryeo, sob Gang Gam-chan, destruiu em Gwiju, no norte, as tropas khitan em retirada e encerrou um quarto de século de invasões. Um santuário e uma estátua equestre o homenageiam em Nakseongdae, onde ele nasceu, em Seul.
    vi:
      title: Đại thắng Gwiju
      summary: Quân Goryeo do Gang Gam-chan chỉ huy đánh tan quân Khiết Đan đang rút lui ở Gwiju phía bắc, chấm dứt một phần tư thế kỷ xâm lược. Đền thờ và tượng ông cưỡi ngựa được dựng tại Nakseongdae ở Seoul, nơi ông sinh ra.
    th:
      title: ชัยชนะที่ควีจู
      summary: กองทัพโครยอใต้บัญชาคังกัมชันทำลายทัพคีตันที่กำลังถอยที่ควีจูทางเหนือ ยุติการรุกรานที่ยืดเยื้อราวยี่สิบห้าปี ที่นักซองแดในโซลซึ่งเป็นบ้านเกิดของเขามีศาลและรูปปั้นขี่ม้าเป็นอนุสรณ์
    id:
      title: Kemenangan di Gwiju
      summary: Tentara Goryeo pimpinan Gang Gam-chan menghancurkan pasukan Khitan yang sedang mundur di Gwiju, di utara, mengakhiri seperempat abad serbuan. Sebuah kuil dan patung berkuda menghormatinya di Nakseongdae, Seoul, tempat kelahirannya.
