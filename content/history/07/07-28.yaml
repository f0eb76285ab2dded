- id: 1259-death-of-goryeo-gojong
  year: 1259
  calendar: gregorian
  lunarDate: { year: 1259, month: 6, day: 30 }
  placeIds: [tour-127184]
  source:
    dataset: kowiki-article
    reference: 고려 고종
  texts:
    ko:
      title: 고려 고종, 강화에서 승하하다
      summary: 몽골과의 긴 전쟁 속에 사십오 년 넘게 왕위를 지킨 고려 고종이 강화도에서 세상을 떠났습니다. 그는 1232년 지금의 고려궁지로 옮겨 온 뒤 끝내 개경으로 돌아가지 못했습니다.
    en:
      title: Goryeo's King Gojong dies on Ganghwa
      summary: Gojong of Goryeo died on Ganghwa Island after a reign of over forty-five years, much of it at war with the Mongols. Having moved his palace there in 1232, he never returned to the mainland capital.
    ja:
      title: 高麗の高宗、江華島で死去
      summary: モンゴルとの長い戦いの中で四十五年余り在位した高麗の高宗が、江華島で亡くなりました。1232年に宮殿をこの島へ移して以来、都に戻ることはありませんでした。
    zh-Hans:
      title: 高丽高宗在江华去世
      summary: 在位四十五年多、长期与蒙古交战的高丽高宗在江华岛去世。自1232年把王宫迁到岛上后，他再也没能回到故都。
    es:
      title: Gojong de Goryeo muere en Ganghwa
      summary: El rey Gojong de Goryeo murió en la isla de Ganghwa tras más de cuarenta y cinco años de reinado, muchos en guerra con los mongoles. Trasladó allí su palacio en 1232 y nunca volvió a la capital.
    pt:
      title: Gojong de Goryeo morre em Ganghwa
      summary: O rei Gojong de Goryeo morreu na ilha de Ganghwa após mais de quarenta e cinco anos de reinado, muitos em guerra com os mongóis. Mudou o palácio para lá em 1232 e nunca voltou à capital.
    vi:
      title: Vua Gojong của Goryeo mất ở Ganghwa
      summary: Vua Gojong của Goryeo mất trên đảo Ganghwa sau hơn bốn mươi lăm năm trị vì, phần lớn trong chiến tranh với Mông Cổ. Dời cung ra đảo năm 1232, ông không bao giờ trở lại cố đô.
    th:
      title: พระเจ้าโคจงแห่งโครยอสวรรคตที่คังฮวา
      summary: พระเจ้าโคจงแห่งโครยอสวรรคตบนเกาะคังฮวาหลังครองราชย์กว่าสี่สิบห้าปี ซึ่งส่วนใหญ่ต้องรบกับมองโกล นับแต่ย้ายวังมาใน ค.ศ. 1232 พระองค์ไม่ได้กลับเมืองหลวงเดิมอีกเลย
    id:
      title: Raja Gojong dari Goryeo wafat di Ganghwa
      summary: Gojong dari Goryeo wafat di Pulau Ganghwa setelah bertakhta lebih dari empat puluh lima tahun, sebagian besar dalam perang melawan Mongol. Sejak memindahkan istana pada 1232, ia tak pernah kembali ke ibu kota lama.
