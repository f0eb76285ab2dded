- id: 1960-masan-protest
  year: 1960
  calendar: gregorian
  placeIds: [tour-127702]
  source:
    dataset: wikidata
    reference: Q12580600
  texts:
    ko:
      title: '3·15 의거'
      summary: 정부통령 선거에서 대규모 부정이 저질러지자 마산 시민과 학생들이 항의에 나섰고, 경찰의 발포로 여러 명이 숨졌습니다. 4·19 혁명의 도화선이 된 이날의 희생자들은 국립3·15민주묘지에 잠들어 있습니다.
    en:
      title: Masan rises against a rigged election
      summary: Citizens and students in Masan protested against massive fraud in that day's presidential and vice-presidential election, and several were killed when police opened fire. The victims, whose deaths led to the April Revolution, rest in the March 15 National Cemetery.
    ja:
      title: 馬山の3・15義挙
      summary: 正副大統領選挙での大規模な不正に馬山の市民と学生が抗議し、警察の発砲で死者が出ました。四月革命の導火線となったこの日の犠牲者は、国立3・15民主墓地に眠っています。
    zh-Hans:
      title: 马山三一五抗争
      summary: 正副总统选举出现大规模舞弊，马山的市民和学生起来抗议，警察开枪造成多人死亡。这一天成为四一九革命的导火索，遇难者安息在国立三一五民主墓地。
    es:
      title: Masan se alza contra el fraude
      summary: Vecinos y estudiantes de Masan protestaron contra el fraude masivo en las elecciones a presidente y vicepresidente, y varios murieron por disparos de la policía. Las víctimas, cuya muerte condujo a la Revolución de Abril, descansan en el Cementerio Nacional del 15 de Marzo.
    pt:
      title: Masan se levanta contra a fraude
      summary: Moradores e estudantes de Masan protestaram contra a fraude maciça na eleição para presidente e vice, e vários morreram baleados pela polícia. As vítimas, cujas mortes levaram à Revolução de Abril, repousam no Cemitério Nacional 15 de Março.
    vi:
      title: Masan phản đối bầu cử gian lận
      summary: Người dân và học sinh Masan phản đối gian lận quy mô lớn trong cuộc bầu cử tổng thống và phó tổng thống, và nhiều người chết khi cảnh sát nổ súng. Các nạn nhân của sự kiện châm ngòi Cách mạng Tháng Tư yên nghỉ tại Nghĩa trang Quốc gia 15 tháng 3.
    th:
      title: มาซันลุกขึ้นต้านการโกงเลือกตั้ง
      summary: ประชาชนและนักเรียนมาซันประท้วงการโกงครั้งใหญ่ในการเลือกตั้งประธานาธิบดีและรองประธานาธิบดี และหลายคนเสียชีวิตเมื่อตำรวจยิง เหยื่อของเหตุที่นำไปสู่การปฏิวัติเดือนเมษายนนี้พักอยู่ที่สุสานแห่งชาติ 15 มีนาคม
    id:
      title: Masan melawan pemilu curang
      summary: Warga dan pelajar Masan memprotes kecurangan besar dalam pemilihan presiden dan wakil presiden, dan beberapa orang tewas ditembak polisi. Para korban peristiwa pemicu Revolusi April itu dimakamkan di Taman Makam Nasional 15 Maret.
