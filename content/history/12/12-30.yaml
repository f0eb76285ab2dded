- id: 1917-birth-of-yun-dong-ju
  year: 1917
  calendar: gregorian
  placeIds: [tour-2739477]
  source:
    dataset: kowiki-article
    reference: 윤동주
  texts:
    ko:
      title: 시인 윤동주가 태어나다
      summary: 하늘과 바람과 별을 노래하며 부끄러움 없는 삶을 바란 윤동주가 북간도 명동촌에서 태어났습니다. 서울의 윤동주문학관에는 그의 고향 집에서 옮겨 온 나무 우물틀이 있습니다.
    en:
      title: The poet Yun Dong-ju is born
      summary: Yun Dong-ju, who wrote of sky, wind, stars and a life without shame, was born in a Korean village in Manchuria. His museum in Seoul displays the wooden frame of a well brought from his childhood home.
    ja:
      title: 詩人の尹東柱が誕生
      summary: 空と風と星をうたい、恥のない生を願った尹東柱が、満州の朝鮮人の村で生まれました。ソウルの文学館には、故郷の家から移された木の井戸枠があります。
    zh-Hans:
      title: 诗人尹东柱诞生
      summary: 吟咏天空、风和星星，愿一生无愧的尹东柱生于中国东北的明东村。首尔的文学馆陈列着从他故居运来的木井栏。
    es:
      title: Nace el poeta Yun Dong-ju
      summary: Yun Dong-ju, poeta del cielo, el viento, las estrellas y la vida sin deshonra, nació en una aldea coreana de Manchuria. Su museo de Seúl exhibe el brocal de madera de un pozo traído de la casa de su infancia.
    pt:
      title: Nasce o poeta Yun Dong-ju
      summary: Yun Dong-ju, poeta do céu, do vento, das estrelas e da vida sem desonra, nasceu numa aldeia coreana da Manchúria. Seu museu em Seul exibe a borda de madeira de um poço, trazida da casa de sua infância.
    vi:
      title: Nhà thơ Yun Dong-ju chào đời
      summary: Yun Dong-ju, thi sĩ của trời, gió, sao và lẽ sống không hổ thẹn, sinh tại một làng người Hàn ở Mãn Châu. Bảo tàng ở Seoul trưng bày khung giếng gỗ mang từ ngôi nhà thời thơ ấu của ông.
    th:
      title: กวียุนดงจูถือกำเนิด
      summary: ยุนดงจู กวีผู้เขียนถึงฟ้า ลม ดาว และชีวิตที่ไม่มีสิ่งใดให้ละอาย เกิดในหมู่บ้านชาวเกาหลีที่แมนจูเรีย พิพิธภัณฑ์ในโซลจัดแสดงขอบบ่อน้ำไม้จากบ้านเกิดของเขา
    id:
      title: Penyair Yun Dong-ju lahir
      summary: Yun Dong-ju, penyair langit, angin, bintang, dan hidup tanpa cela, lahir di desa Korea di Manchuria. Museumnya di Seoul memajang bingkai sumur kayu dari rumah masa kecilnya.
