- id: 1906-birth-of-ahn-eak-tai
  year: 1906
  calendar: gregorian
  placeIds: [tour-126521]
  source:
    dataset: kowiki-article
    reference: 안익태
  texts:
    ko:
      title: 애국가의 작곡가 안익태가 태어나다
      summary: 애국가를 작곡하고 유럽에서 지휘자로 활동한 안익태가 평양에서 태어났습니다. 일제에 협력한 행적으로 논란이 있는 그는 스페인에서 숨진 뒤 국립서울현충원으로 옮겨 묻혔습니다.
    en:
      title: The national anthem's composer is born
      summary: Ahn Eak-tai, who composed the national anthem and conducted in Europe, was born in Pyongyang. His wartime work for Japan remains controversial, and his remains were brought from Spain to Seoul National Cemetery.
    ja:
      title: 国歌の作曲者、安益泰の誕生
      summary: 韓国の国歌を作曲し、欧州で指揮者として活動した安益泰が平壌で生まれました。戦時中の対日協力には議論があり、遺骨はスペインから国立ソウル顕忠院に移されています。
    zh-Hans:
      title: 国歌作曲者安益泰诞生
      summary: 谱写韩国国歌、在欧洲担任指挥的安益泰生于平壤。他战时的亲日活动至今有争议，遗骸已从西班牙迁葬国立首尔显忠院。
    es:
      title: Nace el compositor del himno
      summary: Ahn Eak-tai, autor del himno nacional y director en Europa, nació en Pionyang. Su labor para Japón en la guerra es polémica, y sus restos pasaron de España al Cementerio Nacional de Seúl.
    pt:
      title: Nasce o compositor do hino
      summary: Ahn Eak-tai, autor do hino nacional e regente na Europa, nasceu em Pyongyang. Seu trabalho para o Japão na guerra é controverso, e seus restos vieram da Espanha para o Cemitério Nacional de Seul.
    vi:
      title: Tác giả quốc ca chào đời
      summary: Ahn Eak-tai, người soạn quốc ca và chỉ huy dàn nhạc ở châu Âu, sinh tại Bình Nhưỡng. Việc ông cộng tác với Nhật thời chiến còn gây tranh cãi, và hài cốt được đưa từ Tây Ban Nha về Nghĩa trang Quốc gia Seoul.
    th:
      title: ผู้ประพันธ์เพลงชาติถือกำเนิด
      summary: อันอิกแท ผู้แต่งทำนองเพลงชาติและวาทยกรในยุโรป เกิดที่เปียงยาง งานที่ทำให้ญี่ปุ่นยามสงครามยังเป็นข้อถกเถียง และอัฐิถูกย้ายจากสเปนมาสุสานแห่งชาติโซล
    id:
      title: Penggubah lagu kebangsaan lahir
      summary: Ahn Eak-tai, penggubah lagu kebangsaan dan dirigen di Eropa, lahir di Pyongyang. Kerjanya untuk Jepang semasa perang masih diperdebatkan, dan jenazahnya dipindahkan dari Spanyol ke Pemakaman Nasional Seoul.
