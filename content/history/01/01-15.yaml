- id: 524-bongpyeong-ruling
  year: 524
  calendar: lunar
  placeIds: [tour-128714]
  source:
    dataset: web
    reference: https://imnews.imbc.com/replay/1988/nwdesk/article/1808699_29513.html
  texts:
    ko:
      title: 돌에 새긴 신라의 판결
      summary: 신라 법흥왕과 귀족 열세 명이 새로 편입된 울진 지역의 소요를 두고 책임자들에게 장형을 내렸습니다. 이 판결을 새긴 봉평리 신라비는 신라의 율령이 실제로 시행되었음을 보여 줍니다.
    en:
      title: A Silla verdict set in stone
      summary: King Beopheung of Silla and thirteen nobles ruled on unrest in the newly absorbed Uljin area and sentenced local leaders to flogging. The Bongpyeong-ri stele that records their decision shows that Silla's written laws were really enforced.
    ja:
      title: 石に刻まれた新羅の判決
      summary: 新羅の法興王と13人の貴族が、新たに領土となった蔚珍での騒ぎについて裁き、責任者に杖刑を科しました。この判決を刻んだ鳳坪里新羅碑は、新羅の律令が実際に施行されていたことを示しています。
    zh-Hans:
      title: 刻在石上的新罗判决
      summary: 新罗法兴王与十三名贵族裁决新并入的蔚珍地区发生的骚乱，判处责任人杖刑。记录这一判决的凤坪里新罗碑表明，新罗的律令确实得到了施行。
    es:
      title: Una sentencia de Silla en piedra
      summary: El rey Beopheung de Silla y trece nobles juzgaron unos disturbios en la recién anexionada Uljin y condenaron a azotes a los jefes locales. La estela de Bongpyeong-ri, que recoge el fallo, demuestra que las leyes escritas de Silla se aplicaban.
    pt:
      title: Uma sentença de Silla gravada em pedra
      summary: O rei Beopheung de Silla e treze nobres julgaram distúrbios na recém-anexada Uljin e condenaram chefes locais a açoites. A estela de Bongpyeong-ri, que registra a decisão, prova que as leis escritas de Silla eram de fato aplicadas.
    vi:
      title: Bản án Silla khắc trên đá
      summary: Vua Beopheung của Silla cùng mười ba quý tộc xét xử vụ náo loạn ở vùng Uljin mới sáp nhập và phạt trượng những người đứng đầu địa phương. Bia Bongpyeong-ri ghi lại phán quyết ấy cho thấy luật lệnh Silla đã thực sự được thi hành.
    th:
      title: คำตัดสินของชิลลาบนแผ่นศิลา
      summary: พระเจ้าพอบฮึงแห่งชิลลาและขุนนางสิบสามคนตัดสินเหตุวุ่นวายในเขตอุลจินที่เพิ่งผนวกเข้ามา และลงโทษโบยผู้นำท้องถิ่น ศิลาจารึกพงพยองรีที่บันทึกคำตัดสินนี้แสดงว่ากฎหมายของชิลลามีการบังคับใช้จริง
    id:
      title: Putusan Silla dipahat di batu
      summary: Raja Beopheung dari Silla dan tiga belas bangsawan mengadili kerusuhan di Uljin yang baru dicaplok dan menghukum dera para pemimpin setempat. Prasasti Bongpyeong-ri yang mencatat putusan itu membuktikan bahwa hukum tertulis Silla benar-benar ditegakkan.
