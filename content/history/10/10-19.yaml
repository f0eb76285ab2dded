- id: 1902-junghwajeon-completed
  year: 1902
  calendar: gregorian
  placeIds: [tour-126509]
  source:
    dataset: annals
    reference: wza_13910019_001
  texts:
    ko:
      title: 덕수궁 중화전 완공
      summary: 고종 황제가 새 정전인 중화전의 완공을 축하받고 사면령을 내렸습니다. 이층 지붕이던 건물은 두 해 뒤 불탔고, 지금 덕수궁에 있는 것은 단층으로 다시 지은 것입니다.
    en:
      title: The empire's throne hall is completed
      summary: Emperor Gojong received congratulations on the completion of Junghwajeon and declared an amnesty. The double-roofed hall burned only two years later, and the version now at Deoksugung Palace was rebuilt with a single roof.
    ja:
      title: 徳寿宮の中和殿が完成
      summary: 高宗皇帝が正殿の中和殿の完成を祝い、大赦を発しました。二層屋根の建物は二年後に焼け、今の徳寿宮にあるのは単層で再建されたものです。
    zh-Hans:
      title: 德寿宫中和殿落成
      summary: 高宗皇帝为正殿中和殿落成接受朝贺，并颁布大赦。这座重檐大殿两年后焚毁，如今德寿宫里的是以单檐重建的。
    es:
      title: Se termina la sala del trono imperial
      summary: El emperador Gojong celebró la conclusión de Junghwajeon con una amnistía. La sala, de doble tejado, ardió dos años después, y la que hoy está en Deoksugung se rehízo con uno solo.
    pt:
      title: A sala do trono imperial fica pronta
      summary: O imperador Gojong celebrou a conclusão de Junghwajeon com uma anistia. O salão de telhado duplo queimou dois anos depois, e o que está hoje em Deoksugung foi refeito com um só.
    vi:
      title: Hoàn thành điện Junghwajeon
      summary: Hoàng đế Gojong mừng chính điện Junghwajeon hoàn thành và ban lệnh đại xá. Tòa điện hai tầng mái cháy sau hai năm, bản hiện nay ở Deoksugung được dựng lại với một tầng mái.
    th:
      title: ท้องพระโรงชุงฮวาจอนสร้างเสร็จ
      summary: จักรพรรดิโคจงฉลองการสร้างชุงฮวาจอนเสร็จและประกาศอภัยโทษ อาคารหลังคาสองชั้นถูกไฟไหม้ในสองปีต่อมา หลังที่เห็นในท็อกซูกุงสร้างใหม่เป็นหลังคาชั้นเดียว
    id:
      title: Balairung kekaisaran rampung
      summary: Kaisar Gojong merayakan selesainya Junghwajeon dengan amnesti. Balairung beratap dua itu terbakar dua tahun kemudian, dan yang kini ada di Deoksugung dibangun ulang beratap satu.
